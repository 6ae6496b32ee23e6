import type DataLine from '@/protocols/DataLine';
import { readMessage } from '@/protocols/expedition/messages';
import type PacketDecoder from '@/protocols/PacketDecoder';
import type { Datagram } from '@/services';
import Emitter from '@/utility/Emitter';
import BoatSelector from './BoatSelector';
import createReading from './createReading';
import type Readings from './Readings';
import SourceSelector from './SourceSelector';
import type { Reading, ReceivedMessage, SensorOrigin } from './types';

function createOrigin(address: string, sentence: string = '', priority: number = 0): SensorOrigin {
    return { kind: 'sensor', id: `${address}/${sentence}`, priority, address, sentence };
}

/** Writes the values in each packet to `readings`, from the selected sources only. */
export default class PacketProcessor {
    readonly sourceSelector = new SourceSelector();
    readonly boatSelector = new BoatSelector((isOtherBoat) => this.handleSenderChange(isOtherBoat));
    readonly messages = new Emitter<ReceivedMessage>();
    /** Every bearing that was sent in both norths, whether or not its source is selected. */
    readonly bearingPairs = new Emitter<Reading>();
    /** The next values are from another boat. */
    readonly boatChanged = new Emitter();
    /** Excludes received values by channel. */
    isIgnored: ((channelId: number) => boolean) | null = null;

    private readonly decoder: PacketDecoder;
    private readonly readings: Readings;

    constructor(decoder: PacketDecoder, readings: Readings) {
        this.decoder = decoder;
        this.readings = readings;
    }

    /** Returns whether the packet came from the selected boat. */
    processPacket(packet: Datagram): boolean {
        const { lines, isFromBoat } = this.decoder.decodePacket(packet);
        if (!isFromBoat) return false;

        this.sourceSelector.clock.countPacket(packet.at);
        for (const line of lines) {
            if (line.kind === 'data') this.processData(line, packet);
            else if (line.kind === 'message') this.processMessage(line.fields, packet);
        }
        return !this.boatSelector.isOtherBoat(packet.address);
    }

    private processData(line: DataLine, { address, at }: Datagram): void {
        const { readings, sourceSelector } = this;
        // Several NMEA senders are devices on one boat.
        const isExpedition = this.decoder.format.sourceType === 'navigation';
        if (isExpedition && !this.boatSelector.acceptData(address, at)) return;

        const origin = createOrigin(address, line.sentence, line.priority);
        const context = { origin, at, arrivedAt: at };
        let isOverLimit = false;
        for (const value of line.values) {
            const { channelId } = value;
            if (this.isIgnored?.(channelId)) continue;
            const reading = createReading(value, context);
            if (reading.variation !== null) this.bearingPairs.emit(reading);
            if (!readings.hasCapacityFor(channelId)) isOverLimit = true;
            else if (sourceSelector.getChannelSources(channelId).selectSource(reading)) readings.set(reading);
        }
        if (isOverLimit) this.decoder.statistics.countDrop('overLimit');

        for (const channelId of line.unavailableIds) {
            const wasSelected = sourceSelector.getChannelSources(channelId).markUnavailable(origin.id);
            if (wasSelected) readings.invalidate(channelId);
        }
    }

    private processMessage(fields: string[], { address, at }: Datagram): void {
        const message = readMessage(fields);
        if (!message) return;
        if (message.kind !== 'sail') {
            this.messages.emit({ ...message, address });
        } else if (message.name !== '' && this.boatSelector.acceptData(address, at)) {
            const context = { origin: createOrigin(address), at, arrivedAt: at };
            const reading = createReading({ channelId: message.channelId, value: 0 }, context);
            this.readings.set({ ...reading, text: message.name });
        }
    }

    private handleSenderChange(isOtherBoat: boolean): void {
        this.sourceSelector.clear();
        if (isOtherBoat) this.boatChanged.emit();
    }
}
