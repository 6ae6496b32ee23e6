import type { PricingPhaseAndroid, SubscriptionOffer } from 'react-native-iap';
import type { Period, SubscriptionTerms } from '@/services';

export interface Offer {
    terms: SubscriptionTerms;
    token: string;
}

const PERIOD_UNITS: Record<string, Period['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

function getPhases(offer: SubscriptionOffer): PricingPhaseAndroid[] {
    return offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

/** Reads an ISO 8601 period. Play writes 30 days as P4W2D. */
function parsePeriod(text: string): Period | null {
    const [, weeks, days] = /^P(\d+)W(\d+)D$/.exec(text) ?? [];
    if (weeks) return { unit: 'day', count: Number(weeks) * 7 + Number(days) };

    const [, count, letter] = /^P(\d+)([DWMY])$/.exec(text) ?? [];
    return count ? { unit: PERIOD_UNITS[letter], count: Number(count) } : null;
}

/** Null unless the offer is one free period, followed by the base price. */
function getFreeTrial(offer: SubscriptionOffer): Period | null {
    const phases = getPhases(offer);
    const isTrial = phases.length === 2 && Number(phases[0].priceAmountMicros) === 0;
    return isTrial ? parsePeriod(phases[0].billingPeriod) : null;
}

/** A free trial, which Play lists only for eligible accounts, or else the base plan. */
export default function selectOffer(offers: SubscriptionOffer[]): Offer | null {
    const offer = offers.find(getFreeTrial) ?? offers.find((other) => getPhases(other).length === 1);
    const price = offer && getPhases(offer).at(-1)?.formattedPrice;
    if (!price || !offer.offerTokenAndroid) return null;
    return { terms: { price, freeTrial: getFreeTrial(offer) }, token: offer.offerTokenAndroid };
}
