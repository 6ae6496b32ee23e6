import type { Calculation, CalculationContext, Results } from '../types';
import { createStartLine, END_CHANNEL_IDS, type StartLine } from './line';

const LINE_IDS = [...END_CHANNEL_IDS.port, ...END_CHANNEL_IDS.starboard];

interface LineCalculation extends Omit<Calculation, 'calculate'> {
    calculate(line: StartLine, inputs: readonly number[], context: CalculationContext): Results | null;
}

/** Appends the line's ends to the inputs of `calculation`, and passes them to it as a `StartLine`. */
export default function requireLine(calculation: LineCalculation): Calculation {
    const { inputIds, calculate } = calculation;
    const firstIndex = inputIds.length;
    let coordinates: number[] = [];
    let line: StartLine | null = null;

    function hasLineMoved(inputs: readonly number[]): boolean {
        for (let index = 0; index < LINE_IDS.length; index++) {
            if (inputs[firstIndex + index] !== coordinates[index]) return true;
        }
        return false;
    }

    return {
        ...calculation,
        inputIds: [...inputIds, ...LINE_IDS],
        calculate(inputs, context) {
            if (hasLineMoved(inputs)) {
                coordinates = inputs.slice(firstIndex);
                const [portLat, portLon, starboardLat, starboardLon] = coordinates;
                line = createStartLine({ lat: portLat, lon: portLon }, { lat: starboardLat, lon: starboardLon });
            }
            return line && calculate(line, inputs, context);
        },
    };
}
