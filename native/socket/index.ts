import type { Datagram, Endpoint, SocketService } from '@/services';
import type { Unsubscribe } from '@/utility/Emitter';
import observeFreezable from '../observeFreezable';
import Device from '../specs/NativeLufflineDevice';
import system from '../system';
import Listener from './Listener';
import Queue from './Queue';
import Sender from './Sender';

interface OpenPort {
    listener: Listener;
    subscriptions: Set<Unsubscribe>;
}

/** UDP through react-native-udp. */
export default class UdpService implements SocketService {
    /** Every open and close goes through here, so no listener is bound while the sender has the process tied to Wi-Fi. */
    private readonly queue = new Queue();
    private readonly sender = new Sender(this.queue);
    /** Callers share a port's listener: a second socket would bind too, and take all of the unicast. */
    private readonly ports = new Map<number, OpenPort>();
    private readonly isFreezable = observeFreezable();

    constructor() {
        this.isFreezable.subscribe(() => this.handleFreezableChange());
        system.onForegroundChange((inForeground) => {
            if (!inForeground) this.sender.pause();
        });
    }

    async listen(port: number, onDatagram: (datagram: Datagram) => void): Promise<Unsubscribe> {
        const { listener, subscriptions } = this.ports.get(port) ?? this.open(port);
        const unsubscribe = listener.datagrams.subscribe((datagram) => onDatagram(datagram));
        subscriptions.add(unsubscribe);

        const leave = (): void => {
            unsubscribe();
            if (subscriptions.delete(unsubscribe) && subscriptions.size === 0) {
                listener.stop();
                this.ports.delete(port);
                this.updateLock();
            }
        };

        try {
            await listener.ready;
            return leave;
        } catch (error) {
            leave();
            throw error;
        }
    }

    send(text: string, to: Endpoint): Promise<void> {
        return this.sender.send(text, to);
    }

    onReply(listener: (datagram: Datagram) => void): Unsubscribe {
        return this.sender.replies.subscribe(listener);
    }

    private open(port: number): OpenPort {
        const opened = { listener: new Listener(port, this.queue), subscriptions: new Set<Unsubscribe>() };
        this.ports.set(port, opened);
        this.updateLock();
        return opened;
    }

    private handleFreezableChange(): void {
        this.updateLock();
        this.ports.forEach(({ listener }) => (this.isFreezable.get() ? listener.pause() : listener.resume()));
    }

    /** Without the service, a lock in the background would wake the phone for every broadcast. */
    private updateLock(): void {
        Device.setMulticastLock(!this.isFreezable.get() && this.ports.size > 0);
    }
}
