import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useMemo } from 'react';
import Notice from '@/components/Notice';
import useLive from '@/hooks/useLive';
import explainEmptyChannel, { type EmptyReason } from '@/instruments/explainEmptyChannel';
import type { LiveQuery } from '@/instruments/types';
import { joinWords, t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectBoat } from '@/store/boat/selectors';

function describeReason(reason: EmptyReason): string {
    if (reason.kind !== 'needs') return t(`empty-${reason.kind}`);
    const items = joinWords(reason.requirements.map((requirement) => t(`needs-${requirement}`)));
    return t('empty-needs', { items });
}

/** Says why a channel has no value. Renders nothing while it has one. */
export default function EmptyChannelNotice({ channelId }: { channelId: number }): ReactElement | null {
    const sourceType = useAppSelector((state) => state.settings.sourceType);
    const boat = useAppSelector(selectBoat);
    const notice = useLive(useMemo((): LiveQuery<{ message: string } | null> => ({
        channelIds: [],
        read({ readings }, now) {
            const reason = explainEmptyChannel(channelId, { sourceType, boat }, readings, now);
            return reason && { message: describeReason(reason) };
        },
    }), [channelId, sourceType, boat]));

    return notice && <Notice icon={Info} message={notice.message} />;
}
