/** Runs jobs one at a time, in the order they were added. A job that fails does not stop the next. */
export default class Queue {
    private tail: Promise<unknown> = Promise.resolve();

    run<T>(job: () => Promise<T>): Promise<T> {
        const result = this.tail.then(job);
        this.tail = result.catch(() => {});
        return result;
    }
}
