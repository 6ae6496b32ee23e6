// An uncaught exception ends an Android release build, so every event handler contains its own.

let errorCount = 0;
let lastLoggedMessage = '';

/** The number of exceptions contained since the process started. */
export function getErrorCount(): number {
    return errorCount;
}

/** Counts `error`, and logs it unless it repeats the previous one. */
export function recordError(error: unknown): void {
    errorCount++;
    if (String(error) === lastLoggedMessage) return;
    lastLoggedMessage = String(error);
    console.error(error);
}

/** Runs `action`, and records any exception instead of throwing it. */
export function containErrors(action: () => void): void {
    try {
        action();
    } catch (error) {
        recordError(error);
    }
}
