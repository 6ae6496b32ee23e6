import { createDecoder, OTHER_SOURCE } from '@/protocols';
import Batch from '@/protocols/Batch';
import { readMessage } from '@/protocols/expedition/messages';
import { MAX_LINE_LENGTH } from '@/protocols/Framer';
import type { DropCause, LineDecoder, SourceType } from '@/protocols/types';
import type { Datagram } from '@/services';
import Readings from '../Readings';
import type { HeardMessage } from '../types';
import Senders, { type Sender } from './Senders';
import SourceChoice from './SourceChoice';
import { channelBit, deriveTrueWind } from './trueWind';

/** Turns the packets of one format into readings, and keeps count of what it could not use. */
export default class Intake {
    readonly sourceType: SourceType;
    readonly readings: Readings;
    readonly senders = new Senders();
    readonly drops: Partial<Record<DropCause, number>> = {};
    lines = 0;
    dropped = 0;
    /** When a line last gave a value, and who sent it. */
    dataAt = -Infinity;
    dataFrom: string | null = null;
    /** When a good line of the other format last came. */
    otherFormatAt = -Infinity;

    private readonly onMessage?: (message: HeardMessage) => void;
    private readonly decoder: LineDecoder;
    private readonly otherDecoder: LineDecoder;
    private readonly sources = new SourceChoice();
    private readonly batch = new Batch();

    constructor(sourceType: SourceType, readings: Readings = new Readings(), onMessage?: (message: HeardMessage) => void) {
        this.sourceType = sourceType;
        this.readings = readings;
        this.onMessage = onMessage;
        this.decoder = createDecoder(sourceType);
        this.otherDecoder = createDecoder(OTHER_SOURCE[sourceType]);
    }

    receive(datagram: Datagram): void {
        const sender = this.senders.admit(datagram);
        if (!sender) return this.drop('overLimit');
        const lines = sender.framer.push(datagram.text, datagram.at);
        for (let index = 0; index < lines.length; index++) {
            this.readLine(lines[index], sender, datagram.at);
        }
    }

    private readLine(line: string, sender: Sender, at: number): void {
        this.batch.size = 0;
        const verdict = line.length > MAX_LINE_LENGTH ? 'overLimit' : this.decoder.decode(line, this.batch);
        if (verdict === 'malformed' && line.trim() === '') return;
        this.lines++;

        if (verdict === 'data') return this.takeValues(sender, at);
        if (verdict === 'ignored') return;
        if (verdict === 'message') return this.takeMessage(sender, at);
        if (verdict === 'overLimit' || !this.isOtherFormat(line)) return this.drop(verdict);
        this.otherFormatAt = at;
        this.drop('otherFormat');
    }

    private takeValues(sender: Sender, at: number): void {
        const { batch, readings, sources } = this;
        if (batch.size === 0) return;
        this.dataAt = at;
        this.dataFrom = sender.address;

        let changed = 0;
        let isFull = false;
        for (let index = 0; index < batch.size; index++) {
            const id = batch.ids[index];
            if (!sources.claim(id, sender, batch, at)) continue;
            if (readings.set(id, batch.values[index], batch.magnetic[index], at, at)) {
                changed |= channelBit(id);
            } else {
                sources.release(id);
                isFull = true;
            }
        }
        if (isFull) this.drop('overLimit');
        if (this.sourceType === 'nmea') deriveTrueWind(readings, sources, changed, at);
    }

    private takeMessage({ address }: Sender, at: number): void {
        const message = readMessage(this.batch.fields);
        if (!message) return;
        if (message.kind !== 'sail') return this.onMessage?.({ ...message, address });
        if (message.name !== '') this.readings.set(message.channelId, 0, NaN, at, at, message.name);
    }

    private isOtherFormat(line: string): boolean {
        return ['data', 'message', 'ignored'].includes(this.otherDecoder.decode(line, this.batch));
    }

    private drop(cause: DropCause): void {
        this.dropped++;
        this.drops[cause] = (this.drops[cause] ?? 0) + 1;
    }
}
