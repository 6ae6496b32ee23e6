export type Unsubscribe = () => void;

/** One call that ends them all. */
export function combine(subscriptions: Unsubscribe[]): Unsubscribe {
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Hands each event to every listener. Listeners may come and go while an event is being handed out. */
export default class Emitter<Event = void> {
    private listeners: readonly ((event: Event) => void)[] = [];

    subscribe = (listener: (event: Event) => void): Unsubscribe => {
        this.listeners = [...this.listeners, listener];
        return () => {
            this.listeners = this.listeners.filter((other) => other !== listener);
        };
    };

    emit(event: Event): void {
        const { listeners } = this;
        for (let index = 0; index < listeners.length; index++) {
            listeners[index](event);
        }
    }
}
