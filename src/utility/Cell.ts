import Emitter, { type Unsubscribe } from './Emitter';

/** A changing value, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
    get: () => Value;
    subscribe: (listener: () => void) => Unsubscribe;
}

/** Holds one value and tells its listeners when it is replaced by another. */
export default class Cell<Value> implements Observable<Value> {
    private readonly changes = new Emitter();
    private readonly isSame: (first: Value, second: Value) => boolean;
    private value: Value;

    constructor(value: Value, isSame: (first: Value, second: Value) => boolean = Object.is) {
        this.value = value;
        this.isSame = isSame;
    }

    get = (): Value => this.value;

    subscribe = this.changes.subscribe;

    set(value: Value): void {
        if (this.isSame(value, this.value)) return;
        this.value = value;
        this.changes.emit();
    }
}
