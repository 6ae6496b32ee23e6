/** Settles as `work` does, or rejects after `ms`. The work itself goes on. */
export default function withTimeout<T>(work: Promise<T>, ms: number, createError: () => Error): Promise<T> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(createError()), ms);
        work.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
