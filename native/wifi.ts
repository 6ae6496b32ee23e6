import { NetworkInfo } from 'react-native-network-info';
import type { WifiService } from '@/services';

const wifi: WifiService = {
    // The library's address may be the mobile one, and its SSID needs the location permission.
    isConnected: async () => (await NetworkInfo.getFrequency() ?? 0) > 0,
};

export default wifi;
