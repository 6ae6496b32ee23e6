import {
    deepLinkToSubscriptions, fetchProducts, finishTransaction, getAvailablePurchases, initConnection, type Purchase,
} from 'react-native-iap';
import { PRODUCT_ID, StoreError } from '@/services';
import Device from '../specs/NativeLufflineDevice';
import withTimeout from '../withTimeout';
import selectOffer, { type Offer } from './selectOffer';

const STORE_TIMEOUT_MS = 15000;

function rethrowUnreachable(error: Error): never {
    throw new StoreError('unreachable', error.message);
}

/** Connects before each request, since Play drops the connection unannounced. A live connection is reused. */
function ask<T>(request: () => Promise<T>): Promise<T> {
    const answer = initConnection().then((connected) => (
        connected ? request() : Promise.reject(new Error('No connection to Google Play'))
    ));
    return withTimeout(answer, STORE_TIMEOUT_MS, () => new Error('Google Play did not answer')).catch(rethrowUnreachable);
}

export const isPaid = (purchase: Purchase): boolean => (
    purchase.purchaseState === 'purchased' && !('isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid)
);

/** This account's purchases of the subscription, paid or not. Offline, Play answers from a cache that can lose them. */
export async function listPurchases(): Promise<Purchase[]> {
    const purchases = await ask(() => getAvailablePurchases());
    return purchases.filter(({ productId }) => productId === PRODUCT_ID);
}

export async function getOffer(productId: string): Promise<Offer> {
    const products = await ask(() => fetchProducts({ skus: [productId], type: 'subs' }));
    const offer = selectOffer(products?.[0]?.subscriptionOffers ?? []);
    if (!offer) {
        throw new StoreError(Device.isOnline() ? 'refused' : 'unreachable', `Google Play does not offer ${productId}`);
    }
    return offer;
}

/** Google refunds a purchase that is not acknowledged within three days. False if it has to be tried again. */
export async function acknowledge(purchase: Purchase): Promise<boolean> {
    if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) {
        return true;
    }
    return ask(() => finishTransaction({ purchase, isConsumable: false })).then(() => true, () => false);
}

export function openSubscriptionPage(productId: string): Promise<void> {
    const page = { skuAndroid: productId, packageNameAndroid: Device.getApplicationId() };
    return deepLinkToSubscriptions(page).catch(rethrowUnreachable);
}
