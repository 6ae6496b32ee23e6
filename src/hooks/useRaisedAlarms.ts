import { useMemo } from 'react';
import type { RaisedAlarm } from '@/alarms/types';
import useRuntime from './useRuntime';
import useView from './useView';

export default function useRaisedAlarms(): readonly RaisedAlarm[] {
    const { raised } = useRuntime().alarms;
    return useView(useMemo(() => ({
        read: () => ({ alarms: raised.get() }),
        subscribe: raised.subscribe,
    }), [raised])).alarms;
}

export function useIsAlarmRaised(channelId: number | null): boolean {
    const { raised } = useRuntime().alarms;
    return useView(useMemo(() => ({
        read: () => ({ isRaised: channelId !== null && raised.get().some(({ rule }) => rule.channelId === channelId) }),
        subscribe: raised.subscribe,
    }), [raised, channelId])).isRaised;
}
