import { recordError } from './errors';

export type Unsubscribe = () => void;

/** One call that ends them all. */
export function combine(subscriptions: Unsubscribe[]): Unsubscribe {
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/**
 * Passes each event to every listener. A listener may subscribe, unsubscribe or throw during an
 * event without affecting the others.
 */
export default class Emitter<Event = void> {
    private listeners: readonly ((event: Event) => void)[] = [];

    subscribe = (listener: (event: Event) => void): Unsubscribe => {
        this.listeners = [...this.listeners, listener];
        return () => {
            this.listeners = this.listeners.filter((other) => other !== listener);
        };
    };

    emit(event: Event): void {
        for (const listener of this.listeners) {
            try {
                listener(event);
            } catch (error) {
                recordError(error);
            }
        }
    }
}
