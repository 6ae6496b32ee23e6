import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import type { FileService } from '@/services';

const files: FileService = {
    async pickFile() {
        try {
            // Polars have no MIME type of their own, so every type is offered.
            const [{ uri, name, size }] = await pick();
            // React Native's fetch reads a content URI through the ContentResolver.
            return { name: name ?? '', size: size ?? 0, readText: async () => (await fetch(uri)).text() };
        } catch (error) {
            if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
            throw error;
        }
    },
};

export default files;
