import { getChannel } from '@/channels/catalogue';
import History from '@/history';
import createReading from '@/live/createReading';
import Readings from '@/live/Readings';

const ORIGIN = { kind: 'sensor', id: 'test', priority: 0, address: '127.0.0.2', sentence: '' };

/** A history of one channel, with `samples` of the form `{ at, value }`. */
export function createHistory(channelId, samples = []) {
    const readings = new Readings();
    const history = new History(readings);
    const north = getChannel(channelId).kind === 'bearing' ? 'magnetic' : null;
    const addSample = ({ at, value }) => {
        readings.set(createReading({ channelId, value, north }, { at, arrivedAt: at, origin: ORIGIN }));
        readings.commit();
    };
    history.setRecordedChannels({ graphed: [channelId], damped: [] });
    samples.forEach(addSample);
    return Object.assign(history, { addSample });
}

export function createSamples(count, intervalMs, getValue, startAt = 0) {
    return Array.from({ length: count }, (_, index) => (
        { at: startAt + index * intervalMs, value: getValue(index) }
    ));
}
