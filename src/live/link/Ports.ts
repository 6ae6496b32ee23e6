import type { Datagram, SocketError, SocketService } from '@/services';
import Emitter, { type Unsubscribe } from '@/utility/Emitter';
import ObservableValue from '@/utility/ObservableValue';

const RETRY_MS = 3000;

/** One bound port. It keeps trying while the port is taken. */
class Binding {
    readonly datagrams = new Emitter<Datagram>();
    readonly error = new ObservableValue<SocketError | null>(null);
    users = 0;

    private release?: () => void;

    async bind(socket: SocketService, port: number): Promise<void> {
        try {
            this.release = await socket.listen(port, (datagram) => this.datagrams.emit(datagram));
            this.error.set(null);
        } catch (error) {
            const retry = setTimeout(() => this.bind(socket, port), RETRY_MS);
            this.release = () => clearTimeout(retry);
            this.error.set(error as SocketError);
        }
        if (this.users === 0) this.close();
    }

    close(): void {
        this.release?.();
        this.release = undefined;
    }
}

/** Shares each port between the display, Test and the search for a boat, so that none takes packets from another. */
export default class Ports {
    private readonly socket: SocketService;
    private readonly bindings = new Map<number, Binding>();

    constructor(socket: SocketService) {
        this.socket = socket;
    }

    /** `onError` gets null when the port can be bound after all. */
    listen(port: number, onDatagram: (datagram: Datagram) => void, onError: (error: SocketError | null) => void): Unsubscribe {
        const binding = this.bindings.get(port) ?? new Binding();
        this.bindings.set(port, binding);
        const stopDatagrams = binding.datagrams.subscribe(onDatagram);
        const stopErrors = binding.error.subscribe(() => onError(binding.error.get()));
        if (binding.users++ === 0) binding.bind(this.socket, port);
        if (binding.error.get()) onError(binding.error.get());

        let isOpen = true;
        return () => {
            if (!isOpen) return;
            isOpen = false;
            stopDatagrams();
            stopErrors();
            if (--binding.users > 0) return;
            this.bindings.delete(port);
            binding.close();
        };
    }
}
