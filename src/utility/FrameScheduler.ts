import { containErrors } from './errors';

const FRAME_MS = 16;

/** Runs tasks right after the current event, but at most once a frame however many events come. */
export default class FrameScheduler {
    private readonly pendingTasks = new Set<() => void>();
    private isScheduled = false;

    schedule(task: () => void): void {
        this.pendingTasks.add(task);
        if (!this.isScheduled) Promise.resolve().then(this.runPendingTasks);
        this.isScheduled = true;
    }

    private runPendingTasks = (): void => {
        this.isScheduled = this.pendingTasks.size > 0;
        if (!this.isScheduled) return;

        setTimeout(this.runPendingTasks, FRAME_MS);
        const tasks = [...this.pendingTasks];
        this.pendingTasks.clear();
        tasks.forEach(containErrors);
    };
}
