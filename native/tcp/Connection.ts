import TcpSocket from 'react-native-tcp-socket';
import { CONNECT_TIMEOUT_MS, type Endpoint, type TcpConnection } from '@/services';
import { combine, type Unsubscribe } from '@/utility/Emitter';
import type { Observable } from '@/utility/ObservableValue';
import { every } from '@/utility/timers';
import clock from '../clock';
import FreezeDetector from '../FreezeDetector';
import Device from '../specs/NativeLufflineDevice';
import toSocketError from '../toSocketError';

const ROUTE_POLL_INTERVAL_MS = 500;

/** One react-native-tcp-socket connection, tied to Wi-Fi. */
export default class Connection implements TcpConnection {
    readonly closed: Promise<void>;

    private readonly socket = new TcpSocket.Socket();
    private readonly freezeDetector = new FreezeDetector();
    private readonly isFreezable: Observable<boolean>;
    private stopMonitoring?: Unsubscribe;

    constructor(onData: (text: string) => void, isFreezable: Observable<boolean>) {
        this.isFreezable = isFreezable;
        this.closed = new Promise((resolve) => {
            this.socket.on('close', () => {
                this.close();
                resolve();
            });
        });
        this.socket.setEncoding('latin1');
        this.socket.on('data', (text) => {
            if (this.freezeDetector.detectFreeze(clock.now())) this.close();
            if (!this.socket.destroyed) onData(String(text));
        });
    }

    async open({ address, port }: Endpoint): Promise<void> {
        const routeId = Device.getRouteId();
        await new Promise<void>((resolve, reject) => {
            this.socket.once('error', (error) => reject(toSocketError(error)));
            this.socket.connect(
                { host: address, port, interface: 'wifi', connectTimeout: CONNECT_TIMEOUT_MS },
                resolve,
            );
        });
        if (this.socket.destroyed) return;
        if (this.isFreezable.get()) this.freezeDetector.start();

        this.stopMonitoring = combine([
            // A socket that is tied to a lost network may get no error.
            every(ROUTE_POLL_INTERVAL_MS, () => {
                if (Device.getRouteId() !== routeId) this.close();
            }),
            // Whatever was buffered while the app was frozen has an unknown age.
            this.isFreezable.subscribe(() => {
                if (this.isFreezable.get()) this.freezeDetector.start();
                else this.close();
            }),
        ]);
    }

    close(): void {
        this.stopMonitoring?.();
        this.socket.destroy();
    }
}
