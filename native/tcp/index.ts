import type { TcpService } from '@/services';
import Connection from './Connection';

/** TCP through react-native-tcp-socket. */
const tcp: TcpService = {
    async connect(endpoint, onData) {
        const connection = new Connection(onData);
        await connection.open(endpoint);
        return connection;
    },
};

export default tcp;
