import { useSyncExternalStore } from 'react';
import type { Observable } from '@/utility/ObservableValue';

export default function useObservable<Value>({ subscribe, get }: Observable<Value>): Value {
    return useSyncExternalStore(subscribe, get);
}
