import AlarmWords from '@/components/AlarmBanner/AlarmWords';
import { joinWords, t } from '@/localisation';
import type { Runtime } from '@/runtime';
import type { WatchNotification } from '@/services';
import { selectArmedRules } from '@/store/alarms/selectors';

function describeWatch({ store, alarms }: Runtime, hasCountdown: boolean): { title: string; text: string } {
    const state = store.getState();
    if (state.settings.demo) return { title: t('demo'), text: t('alarms-demo') };

    const raisedTexts = alarms.raised.get().map((alarm) => new AlarmWords(state, alarm.rule).describeAlarm(alarm));
    if (raisedTexts.length > 0) return { title: t('alarm'), text: raisedTexts.join('\n') };

    const names = selectArmedRules(state).map((rule) => new AlarmWords(state, rule).name);
    if (hasCountdown) names.unshift(t('watch-countdown'));
    return { title: t('watch-title'), text: names.length > 0 ? joinWords([...new Set(names)]) : t('watch-recording') };
}

export default function createNotification(runtime: Runtime, hasCountdown: boolean): WatchNotification {
    return {
        ...describeWatch(runtime, hasCountdown),
        channelName: t('watch-title'),
        silenceLabel: t('silence'),
        stopLabel: t('watch-stop'),
    };
}
