import Framer from '@/protocols/Framer';
import type { Datagram, Endpoint } from '@/services';
import { SILENT_AFTER_MS } from '../types';

export const MAX_SENDERS = 32;

export interface Sender extends Endpoint {
    framer: Framer;
    packets: number;
    heardAt: number;
}

/** Scripts often open a new port for every packet. A port heard only once stands for its whole address. */
export function mayHaveMoved(sender: Sender, to: Endpoint): boolean {
    return sender.packets === 1 && sender.address === to.address;
}

/** Everyone who is sending to a port. */
export default class Senders {
    private senders: Sender[] = [];

    /** The datagram's sender, or null if there are too many. */
    admit(datagram: Datagram): Sender | null {
        const { address, port, at } = datagram;
        const { senders } = this;
        for (let index = 0; index < senders.length; index++) {
            const sender = senders[index];
            if (sender.port !== port || sender.address !== address) continue;
            sender.packets++;
            sender.heardAt = at;
            return sender;
        }

        if (senders.length >= MAX_SENDERS) {
            const gone = senders.findIndex((sender) => at - sender.heardAt > SILENT_AFTER_MS || mayHaveMoved(sender, datagram));
            if (gone < 0) return null;
            senders.splice(gone, 1);
        }
        const sender = { address, port, framer: new Framer(), packets: 1, heardAt: at };
        senders.push(sender);
        return sender;
    }

    addresses(): string[] {
        return [...new Set(this.senders.map(({ address }) => address))];
    }
}
