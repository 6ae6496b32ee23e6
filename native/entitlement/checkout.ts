import { AppState } from 'react-native';
import { ErrorCode, type Purchase, purchaseErrorListener, purchaseUpdatedListener, requestPurchase } from 'react-native-iap';
import { StoreError } from '@/services';
import { getOffer } from './play';

/** Runs only while the app has the focus. Play's translucent sheet takes that without pausing React Native. */
const OUTCOME_TIMEOUT_MS = 30000;

const UNREACHABLE: readonly (ErrorCode | undefined)[] = [
    ErrorCode.ConnectionClosed, ErrorCode.InitConnection, ErrorCode.NetworkError, ErrorCode.NotPrepared,
    ErrorCode.RemoteError, ErrorCode.ServiceDisconnected, ErrorCode.ServiceError, ErrorCode.ServiceTimeout,
];

/** `unknown`: only the account's list of purchases can tell. */
export type CheckoutResult = Purchase | 'cancelled' | 'pending' | 'unknown';

const RESULTS = new Map<ErrorCode | undefined, CheckoutResult>([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.DeferredPayment, 'pending'],
    [ErrorCode.Pending, 'pending'],
    [ErrorCode.AlreadyOwned, 'unknown'],
]);

/** Shows Play's payment sheet and waits for its outcome, which the library gives to listeners. */
export default async function checkout(sku: string): Promise<CheckoutResult> {
    const { token } = await getOffer(sku);
    const subscriptions: { remove(): void }[] = [];
    let timer: ReturnType<typeof setTimeout>;

    return new Promise<CheckoutResult>((resolve, reject) => {
        const handleError = ({ code, message }: { code?: ErrorCode; message: string }): void => {
            const result = RESULTS.get(code);
            if (result) {
                resolve(result);
            } else {
                reject(new StoreError(UNREACHABLE.includes(code) ? 'unreachable' : 'refused', message));
            }
        };
        const restartTimeout = (): void => {
            clearTimeout(timer);
            timer = setTimeout(() => resolve('unknown'), OUTCOME_TIMEOUT_MS);
        };

        subscriptions.push(
            purchaseUpdatedListener(resolve),
            purchaseErrorListener(handleError),
            AppState.addEventListener('focus', restartTimeout),
            AppState.addEventListener('blur', () => clearTimeout(timer)),
        );
        restartTimeout();
        requestPurchase({
            type: 'subs',
            request: { google: { skus: [sku], subscriptionOffers: [{ sku, offerToken: token }] } },
        }).catch(handleError);
    }).finally(() => {
        clearTimeout(timer);
        subscriptions.forEach((subscription) => subscription.remove());
    });
}
