import { CATALOGUE } from '@/channels/catalogue';
import Intake from '@/live/intake';

/** An intake to feed by hand, read by channel label. */
export default function openIntake(sourceType, north = sourceType === 'nmea' ? 'true' : 'magnetic') {
    const intake = new Intake(sourceType);
    intake.readings.setNorth(north);
    const reading = (label) => intake.readings.get(CATALOGUE.find((channel) => channel.label === label).id);
    return Object.assign(intake, {
        reading,
        value: (label) => reading(label)?.value ?? null,
        feed: (text, at = 0, from = {}) => intake.receive({ address: '127.0.0.2', port: 4000, ...from, text, at }),
    });
}

/** Compares values by label to within 0.05. Null is no value. */
export function expectValues(intake, expected) {
    const entries = Object.entries(expected);
    expect(Object.fromEntries(entries.map(([label]) => [label, intake.value(label)])))
        .toEqual(Object.fromEntries(entries.map(([label, value]) => [label, value === null ? null : expect.closeTo(value, 1)])));
}
