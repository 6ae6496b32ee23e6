import { shallowEqual } from 'react-redux';
import type { AlarmRule } from '@/alarms/types';
import AlarmWords from '@/components/AlarmBanner/AlarmWords';
import { useAppSelector } from '@/store';

export default function useAlarmWords(rule: AlarmRule): AlarmWords {
    return useAppSelector((state) => new AlarmWords(state, rule), shallowEqual);
}
