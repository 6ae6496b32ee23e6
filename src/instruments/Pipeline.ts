import createCalculations from '@/calculations';
import CalculationRunner from '@/calculations/CalculationRunner';
import VariationCalculator from '@/calculations/variation';
import PacketProcessor from '@/live/PacketProcessor';
import Readings from '@/live/Readings';
import PacketDecoder from '@/protocols/PacketDecoder';
import type { WireFormat } from '@/protocols/types';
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

    private calculators: Calculators;

    constructor(format: WireFormat, readings: Readings = new Readings()) {
        this.readings = readings;
        this.decoder = new PacketDecoder(format);
        this.processor = new PacketProcessor(this.decoder, readings);
        this.calculators = this.createCalculators();

        this.processor.bearingPairs.subscribe((reading) => {
            this.calculators.variation.implied.addSample(reading);
        });
        this.processor.boatChanged.subscribe(() => {
            readings.clear();
            this.calculators = this.createCalculators();
        });
    }

    /** Returns whether the packet came from the selected boat. */
    processPacket(packet: Datagram): boolean {
        try {
            const isFromSelectedBoat = this.processor.processPacket(packet);
            this.calculators.variation.update(packet.at);
            this.calculators.runner.run(packet.at);
            return isFromSelectedBoat;
        } finally {
            // The boat's own values are published even if a calculation throws.
            this.readings.commit();
        }
    }

    private createCalculators(): Calculators {
        const { readings, processor } = this;
        return {
            variation: new VariationCalculator(readings),
            runner: new CalculationRunner(createCalculations(), readings, processor.sourceSelector),
        };
    }
}
