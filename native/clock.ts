import type { ClockService } from '@/services';
import Device from './specs/NativeLufflineDevice';

let elapsed = 0;
let readAt = NaN;

const clock: ClockService = {
    now() {
        // The wall clock only tells that time has moved, so Android is asked at most once a millisecond.
        const wall = Date.now();
        if (wall !== readAt) {
            readAt = wall;
            elapsed = Device.elapsedRealtime();
        }
        return elapsed;
    },
    wall: () => Date.now(),
};

export default clock;
