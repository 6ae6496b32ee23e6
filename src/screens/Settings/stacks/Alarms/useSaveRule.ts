import type { AlarmRule } from '@/alarms/types';
import { useIfUnlocked } from '@/components/guards';
import useRuntime from '@/hooks/useRuntime';
import { useAppDispatch } from '@/store';
import { saveAlarmRule } from '@/store/alarms';

/** Arming is when notifications are requested, so that the dialog never appears during a countdown. */
export default function useSaveRule(): (rule: AlarmRule) => void {
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const { background } = useRuntime().services;

    return (rule) => ifUnlocked(() => {
        dispatch(saveAlarmRule(rule));
        if (rule.isArmed) background.requestNotifications();
    });
}
