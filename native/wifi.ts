import { NetworkInfo } from 'react-native-network-info';
import type { WifiService } from '@/services';

const wifi: WifiService = {
    // The library's address may be the mobile one, and its SSID needs the location permission.
    isConnected: async () => (await NetworkInfo.getFrequency() ?? 0) > 0,
    async getGatewayAddress() {
        // Off Wi-Fi, Android reports 0.0.0.0 or the previous network's gateway.
        const address = await wifi.isConnected() ? await NetworkInfo.getGatewayIPAddress() : null;
        return address === '0.0.0.0' ? null : address;
    },
};

export default wifi;
