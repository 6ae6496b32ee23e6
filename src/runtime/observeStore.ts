import type { AppStore } from '@/store';
import type { AppState } from '@/store/types';

/** Calls `onChange` with the selected value now, and whenever that value changes. */
export default function observeStore<Value>(
    store: AppStore,
    select: (state: AppState) => Value,
    onChange: (value: Value) => void,
): void {
    let currentValue = select(store.getState());
    onChange(currentValue);
    store.subscribe(() => {
        const nextValue = select(store.getState());
        if (nextValue === currentValue) return;
        currentValue = nextValue;
        onChange(nextValue);
    });
}
