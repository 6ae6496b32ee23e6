import createCalculations from '@/calculations';
import { type Boat, DEFAULT_BOAT } from '@/calculations/boat';
import CalculationRunner from '@/calculations/CalculationRunner';
import { dependsOnLog } from '@/calculations/gpsSpeed';
import VariationCalculator from '@/calculations/variation';
import PacketProcessor from '@/live/PacketProcessor';
import Readings from '@/live/Readings';
import PacketDecoder from '@/protocols/PacketDecoder';
import type { WireFormat } from '@/protocols/types';
import PhoneStartFeed, { type PhoneStart } from '@/race/PhoneStartFeed';
import type { Datagram } from '@/services';

interface Calculators {
    variation: VariationCalculator;
    runner: CalculationRunner;
}

/** Turns packets into readings: decoding, source selection, then calculations. */
export default class Pipeline {
    readonly readings: Readings;
    readonly decoder: PacketDecoder;
    readonly processor: PacketProcessor;

    private readonly phoneStartFeed: PhoneStartFeed;
    private boat = DEFAULT_BOAT;
    private calculators: Calculators;

    constructor(format: WireFormat, readings: Readings = new Readings()) {
        this.readings = readings;
        this.decoder = new PacketDecoder(format);
        this.processor = new PacketProcessor(this.decoder, readings);
        this.phoneStartFeed = new PhoneStartFeed(readings);
        this.calculators = this.createCalculators();

        this.processor.bearingPairs.subscribe((reading) => {
            this.calculators.variation.addBearingPair(reading);
        });
        this.processor.boatChanged.subscribe(() => {
            readings.clear();
            this.calculators = this.createCalculators();
        });
    }

    getBoat(): Boat {
        return this.boat;
    }

    setBoat(boat: Boat): void {
        const { readings, processor } = this;
        if (boat.speedSource !== this.boat.speedSource) {
            const isFromLog = (channelId: number): boolean => dependsOnLog(channelId, readings);
            const outdatedIds = readings.getChannelIds().filter(isFromLog);
            processor.isIgnored = boat.speedSource === 'gps' ? isFromLog : null;
            processor.sourceSelector.clear(outdatedIds);
            readings.clear(outdatedIds);
        }
        this.boat = boat;
        this.calculators.runner.setBoat(boat);
        readings.commit();
    }

    /** Returns whether the packet came from the selected boat. */
    processPacket(packet: Datagram): boolean {
        try {
            const isFromSelectedBoat = this.processor.processPacket(packet);
            this.calculators.variation.update(packet.at);
            this.phoneStartFeed.update(packet.at);
            this.calculators.runner.run(packet.at);
            return isFromSelectedBoat;
        } finally {
            // The boat's own values are published even if a calculation throws.
            this.readings.commit();
        }
    }

    setPhoneStart(start: PhoneStart, now: number): void {
        this.phoneStartFeed.setStart(start);
        this.flush(now);
    }

    /** Updates what must not wait for the next packet: the phone's timer, and rate-limited calculations. */
    flush(now: number): void {
        this.phoneStartFeed.update(now);
        this.calculators.runner.run(now, true);
        this.readings.commit();
    }

    private createCalculators(): Calculators {
        const { readings, processor } = this;
        const runner = new CalculationRunner(createCalculations(), readings, processor.sourceSelector);
        runner.setBoat(this.boat);
        return { variation: new VariationCalculator(readings), runner };
    }
}
