import Emitter, { type Unsubscribe } from './Emitter';

type EqualityCheck<Value> = (first: Value, second: Value) => boolean;

/** A changing value, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
    get: () => Value;
    subscribe: (listener: () => void) => Unsubscribe;
}

/** Holds one value, and notifies its listeners when an unequal value replaces it. */
export default class ObservableValue<Value> implements Observable<Value> {
    private readonly changes = new Emitter();
    private readonly isEqual: EqualityCheck<Value>;
    private value: Value;

    constructor(value: Value, isEqual: EqualityCheck<Value> = Object.is) {
        this.value = value;
        this.isEqual = isEqual;
    }

    get = (): Value => this.value;

    subscribe = this.changes.subscribe;

    set(value: Value): void {
        if (this.isEqual(value, this.value)) return;
        this.value = value;
        this.changes.emit();
    }
}
