import { DEPTH } from '@/channels/ids';
import { DECODERS, OTHER_SOURCE } from '@/protocols';
import type Batch from '@/protocols/Batch';
import { readMessage } from '@/protocols/expedition/messages';
import { MAX_LINE_LENGTH } from '@/protocols/Framer';
import memoizeDecoder from '@/protocols/memoizeDecoder';
import type { Decoded, DropCause, SourceType } from '@/protocols/types';
import type { Datagram } from '@/services';
import Readings from '../Readings';
import type { HeardMessage } from '../types';
import DepthDatum from './DepthDatum';
import Senders, { type Sender } from './Senders';
import SourceChoice from './SourceChoice';
import { deriveTrueWind, LAST_WIND_ID } from './trueWind';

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
    private readonly decode: (line: string) => Decoded;
    private readonly sources = new SourceChoice();
    private readonly datum = new DepthDatum();

    constructor(sourceType: SourceType, readings: Readings = new Readings(), onMessage?: (message: HeardMessage) => void) {
        this.sourceType = sourceType;
        this.readings = readings;
        this.onMessage = onMessage;
        this.decode = memoizeDecoder(DECODERS[sourceType]);
    }

    receive(datagram: Datagram): void {
        const sender = this.senders.admit(datagram);
        if (!sender) return this.drop('overLimit');
        const { text, at } = datagram;
        const lines = sender.framer.push(text, at);
        for (let index = 0; index < lines.length; index++) {
            const line = lines[index];
            const decoded: Decoded = line.length > MAX_LINE_LENGTH ? { verdict: 'overLimit' } : this.decode(line);
            if (decoded.verdict === 'data') this.takeValues(decoded, sender, at);
            else if (decoded.verdict === 'message') this.takeMessage(decoded.fields, sender, at);
            else if (line.trim() === '') continue;
            else if (decoded.verdict !== 'ignored') this.refuse(line, decoded.verdict, at);
            this.lines++;
        }
    }

    private takeValues(batch: Batch, sender: Sender, at: number): void {
        const { readings, sources } = this;
        const { entries, origin, rank } = batch;
        const depthOffset = batch.depthOffset === null ? 0 : this.datum.offsetFor(batch);
        const count = entries.length;
        if (count === 0) return;
        this.dataAt = at;
        this.dataFrom = sender.address;

        let changed = 0;
        let isFull = false;
        for (let index = 0; index < count; index++) {
            const { id, value, magnetic } = entries[index];
            if (!sources.claim(id, sender, origin, rank, at)) continue;
            if (readings.set(id, id === DEPTH ? value + depthOffset : value, magnetic, at, at)) {
                if (id <= LAST_WIND_ID) changed |= 1 << id;
            } else {
                sources.release(id);
                isFull = true;
            }
        }
        if (isFull) this.drop('overLimit');
        if (changed !== 0 && this.sourceType === 'nmea') deriveTrueWind(readings, sources, changed, at);
    }

    private takeMessage(fields: string[], { address }: Sender, at: number): void {
        const message = readMessage(fields);
        if (!message) return;
        if (message.kind !== 'sail') return this.onMessage?.({ ...message, address });
        if (message.name !== '') this.readings.set(message.channelId, 0, NaN, at, at, message.name);
    }

    private refuse(line: string, cause: DropCause, at: number): void {
        const other = cause !== 'overLimit' && DECODERS[OTHER_SOURCE[this.sourceType]](line).verdict;
        const isOtherFormat = other === 'data' || other === 'message' || other === 'ignored';
        if (isOtherFormat) this.otherFormatAt = at;
        this.drop(isOtherFormat ? 'otherFormat' : cause);
    }

    private drop(cause: DropCause): void {
        this.dropped++;
        this.drops[cause] = (this.drops[cause] ?? 0) + 1;
    }
}
