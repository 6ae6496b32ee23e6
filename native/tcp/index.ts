import type { TcpService } from '@/services';
import observeFreezable from '../observeFreezable';
import Connection from './Connection';

/** TCP through react-native-tcp-socket. */
export default function createTcpService(): TcpService {
    const isFreezable = observeFreezable();
    return {
        async connect(endpoint, onData) {
            const connection = new Connection(onData, isFreezable);
            await connection.open(endpoint);
            return connection;
        },
    };
}
