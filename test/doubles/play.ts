import { PRODUCT_ID } from '@/services';

type Request = 'initConnection' | 'fetchProducts' | 'getAvailablePurchases' | 'finishTransaction' | 'deepLink';
type NativePurchase = ReturnType<typeof purchase>;

/** A paid and acknowledged subscription, as HybridRnIap.kt reports it. */
export const purchase = (changes: object = {}) => ({
    id: 'GPA.1',
    productId: PRODUCT_ID,
    purchaseToken: 'purchase-token',
    transactionDate: 1,
    store: 'google',
    quantity: 1,
    isAutoRenewing: true,
    purchaseState: 'purchased',
    isAcknowledgedAndroid: true,
    isSuspendedAndroid: false,
    ...changes,
});

/** An offer shows the price of its first phase. */
export const createOffer = (id: string, ...phases: { formattedPrice: string }[]) => ({
    id,
    displayPrice: phases[0].formattedPrice,
    offerTokenAndroid: `${id}-token`,
    pricingPhasesAndroid: { pricingPhaseList: phases },
});

export const YEARLY_PHASE = { formattedPrice: '€29.99', priceAmountMicros: '29990000', billingPeriod: 'P1Y' };
const DISCOUNTED_PHASE = { formattedPrice: '€9.99', priceAmountMicros: '9990000', billingPeriod: 'P1Y' };

const initial = () => ({
    connects: true,
    connected: false,
    offers: [createOffer('discount', DISCOUNTED_PHASE, YEARLY_PHASE), createOffer('annual', YEARLY_PHASE)],
    purchases: [] as NativePurchase[],
    /** The error code that a request fails with, or `hang` for no answer. */
    faults: {} as Partial<Record<Request, string>>,
    sheets: [] as object[],
    links: [] as object[],
    acknowledgements: [] as object[],
    updateListeners: [] as ((update: NativePurchase) => void)[],
    errorListeners: new Set<(error: object) => void>(),
});

const errorResult = (code: string) => ({ code, message: `Play says ${code}`, responseCode: -1 });

/** The Kotlin side of react-native-iap. The library's own JavaScript runs over it. */
export const play = {
    ...initial(),
    /** A purchase is made, or changes state. */
    report(changes: object = {}) {
        const update = purchase({ isAcknowledgedAndroid: false, ...changes });
        play.purchases = [update];
        play.updateListeners.forEach((listener) => listener(update));
    },
    /** The payment sheet closes without a purchase. */
    fail: (code: string) => play.errorListeners.forEach((listener) => listener(errorResult(code))),
};

/** A query fails with an Error whose message is JSON. */
async function answer<T>(request: Request, result: () => T, needsConnection = true): Promise<T> {
    const fault = needsConnection && !play.connected ? 'not-prepared' : play.faults[request];
    if (fault === 'hang') {
        return new Promise(() => {});
    }
    if (fault) {
        throw new Error(JSON.stringify(errorResult(fault)));
    }
    return result();
}

const mockHybridObject = {
    initConnection: () => answer('initConnection', () => (play.connected = play.connects), false),
    fetchProducts: (skus: string[], type: string) => answer('fetchProducts', () => skus.map((id) => (
        { id, type, title: id, description: '', platform: 'android', subscriptionOffers: JSON.stringify(play.offers) }
    ))),
    getAvailablePurchases: ({ android }: { android: { type: string } }) => (
        answer('getAvailablePurchases', () => (android.type === 'subs' ? play.purchases : []))
    ),
    /** Resolves empty whatever happens: the outcome goes to the listeners. */
    async requestPurchase({ google }: { google: object }) {
        if (play.connected) {
            play.sheets.push(google);
        } else {
            play.fail('not-prepared');
        }
        return [];
    },
    /** Resolves with its error. */
    async finishTransaction({ android }: { android: object }) {
        if (play.faults.finishTransaction) {
            return errorResult(play.faults.finishTransaction);
        }
        play.acknowledgements.push(android);
        play.purchases = play.purchases.map((other) => ({ ...other, isAcknowledgedAndroid: true }));
        return { responseCode: 0, code: '0', message: 'OK' };
    },
    deepLinkToSubscriptionsAndroid: (options: object) => answer('deepLink', () => play.links.push(options), false),
    addPurchaseUpdatedListener: (listener: (update: NativePurchase) => void) => play.updateListeners.push(listener),
    addPurchaseErrorListener: (listener: (error: object) => void) => play.errorListeners.add(listener),
    removePurchaseErrorListener: (listener: (error: object) => void) => play.errorListeners.delete(listener),
};

jest.mock('react-native-nitro-modules', () => ({ NitroModules: { createHybridObject: () => mockHybridObject } }));

beforeEach(() => {
    Object.assign(play, initial());
    require('react-native-iap').resetListenerState();
    // The library logs each failure before it throws.
    jest.spyOn(console, 'error').mockImplementation(() => {});
});
