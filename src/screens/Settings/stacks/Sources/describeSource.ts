import { getChannel } from '@/channels/catalogue';
import type { SourceView } from '@/instruments/describeSources';
import type { Origin } from '@/live/types';
import { t } from '@/localisation';

/** Slower rates are given as an interval. */
const MIN_RATE_AS_FREQUENCY = 0.7;

function describeRate(rate: number): string {
    if (rate < MIN_RATE_AS_FREQUENCY) return t('rate-interval', { count: Math.round(1 / rate) });
    return t('link-rate', { rate: Math.round(rate) });
}

export function describeOrigin(origin: Origin): string {
    if (origin.kind === 'sensor') {
        const { sentence, address } = origin;
        return t(sentence ? 'origin-sentence' : 'origin-sender', { sentence, address });
    }
    if (origin.kind === 'phone') return t('origin-phone');
    const inputs = origin.inputIds.map((channelId) => getChannel(channelId).label).join(', ');
    return t(`origin-${origin.kind}`, { inputs });
}

export function describeActivity({ rate, isStale }: SourceView): string {
    if (rate !== null) return describeRate(rate);
    return isStale ? t('rate-silent') : '';
}
