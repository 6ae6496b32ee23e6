import { NativeModules } from 'react-native';

/** The Java side of react-native-network-info: MHz on Wi-Fi, -1 off it, and null when Android throws. */
export const radio = { frequency: -1 as number | null, gateway: '0.0.0.0' };

NativeModules.RNNetworkInfo = {
    getFrequency: async () => radio.frequency,
    getGatewayIPAddress: async () => radio.gateway,
};
