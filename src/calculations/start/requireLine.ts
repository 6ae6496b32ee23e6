import { lruMemoize } from '@reduxjs/toolkit';
import type { Calculation, CalculationContext, Results } from '../types';
import { createStartLine, END_CHANNEL_IDS, type StartLine } from './line';

const LINE_IDS = [...END_CHANNEL_IDS.port, ...END_CHANNEL_IDS.starboard];

interface LineCalculation extends Omit<Calculation, 'calculate'> {
    calculate(line: StartLine, inputs: readonly number[], context: CalculationContext): Results | null;
}

const getLine = lruMemoize((portLat: number, portLon: number, starboardLat: number, starboardLon: number) => (
    createStartLine({ lat: portLat, lon: portLon }, { lat: starboardLat, lon: starboardLon })
));

/** Appends the line's ends to the inputs of `calculation`, and passes them to it as a `StartLine`. */
export default function requireLine(calculation: LineCalculation): Calculation {
    const { inputIds, calculate } = calculation;
    return {
        ...calculation,
        inputIds: [...inputIds, ...LINE_IDS],
        calculate(inputs, context) {
            const [portLat, portLon, starboardLat, starboardLon] = inputs.slice(inputIds.length);
            const line = getLine(portLat, portLon, starboardLat, starboardLon);
            return line && calculate(line, inputs, context);
        },
    };
}
