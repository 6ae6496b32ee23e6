import Emitter, { type Unsubscribe } from './Emitter';

/** A changing value, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
    get: () => Value;
    subscribe: (listener: () => void) => Unsubscribe;
}

/** Holds one value and tells its listeners when it is replaced by another. */
export default class Cell<Value> implements Observable<Value> {
    private readonly changes = new Emitter();
    private value: Value;

    constructor(value: Value) {
        this.value = value;
    }

    get = (): Value => this.value;

    subscribe = this.changes.subscribe;

    set(value: Value): void {
        if (value === this.value) return;
        this.value = value;
        this.changes.emit();
    }
}
