import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorageService } from '@/services';

const storage: StorageService = createAsyncStorage('luffline');

export default storage;
