import { isUserChannel } from '@/channels/catalogue';
import { nameQuery, USER_NAMES_QUERY } from './lines';

/** Ticks between rounds, for channels still without an answer: Expedition may start listening later than we do. */
const REST_TICKS = 120;

/** Decides which name to ask for next: all user names at once, then each that has not come, one at a time. */
export default class NameQueries {
    private readonly answered = new Set<number>();
    private readonly asked = new Set<number>();
    private hasAskedForAll = false;
    private rested = 0;

    onAnswer(channelId: number): void {
        this.answered.add(channelId);
    }

    /** The query for this tick, if any. */
    next(heardIds: number[]): string | null {
        const open = heardIds.filter((id) => isUserChannel(id) && !this.answered.has(id));
        if (open.length === 0) return null;
        if (!this.hasAskedForAll) {
            this.hasAskedForAll = true;
            return USER_NAMES_QUERY;
        }

        const channelId = open.find((id) => !this.asked.has(id));
        if (channelId !== undefined) {
            this.asked.add(channelId);
            return nameQuery(channelId);
        }
        if (++this.rested % REST_TICKS === 0) {
            this.asked.clear();
            this.hasAskedForAll = false;
        }
        return null;
    }
}
