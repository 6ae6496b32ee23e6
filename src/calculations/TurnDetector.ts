import { wrap180 } from '@/channels/angles';
import { createVector, getDirection } from '@/channels/vector';
import VectorMean from './VectorMean';

const MEAN_DURATION_MS = 8000;

/** A course further than this from its recent mean is a manoeuvre, and not steering in waves. */
const TURN_THRESHOLD_DEGREES = 12;

/** The time after a turn in which the GPS and the log still lag behind the compass. */
const SETTLING_MS = 3000;

/** Detects a tack, a gybe or a mark rounding from the course. */
export default class TurnDetector {
    private readonly meanCourse = new VectorMean(MEAN_DURATION_MS);
    private lastTurnAt = -Infinity;

    /** Records `course`, and returns whether the boat is turning or settling after a turn. */
    detectTurn(course: number, now: number): boolean {
        this.meanCourse.add(createVector(course), now);
        const deviation = wrap180(course - getDirection(this.meanCourse.get()));
        if (Math.abs(deviation) > TURN_THRESHOLD_DEGREES) this.lastTurnAt = now;
        return now - this.lastTurnAt < SETTLING_MS;
    }
}
