import { type Purchase, purchaseUpdatedListener } from 'react-native-iap';
import {
    type Entitlement, type EntitlementService, PRODUCT_ID, type PurchaseOutcome, type RestoreOutcome, StoreError,
    type SubscriptionTerms,
} from '@/services';
import Emitter, { type Unsubscribe } from '@/utility/Emitter';
import clock from '../clock';
import Device from '../specs/NativeLufflineDevice';
import system from '../system';
import checkout from './checkout';
import { clearLapse, isLapseConfirmed, noteAbsence } from './lapse';
import { acknowledge, getOffer, isPaid, listPurchases, openSubscriptionPage } from './play';

function createEntitlement(active: boolean): Entitlement {
    return { active, productId: PRODUCT_ID, expiresAt: null, lastCheckedAt: clock.wall() };
}

/** The subscription, on Google Play's billing. It can start at any time, but ends only at a launch: never in mid-race. */
export default class PlayEntitlement implements EntitlementService {
    private readonly changes = new Emitter<Entitlement>();
    /** While set, `purchase` deals with what Play reports, so that nothing is acknowledged twice. */
    private buying = false;

    constructor() {
        // A slow payment can clear, or the sailor can subscribe in the Play Store, while the app runs.
        purchaseUpdatedListener(() => this.refresh());
        system.onForegroundChange((inForeground) => {
            if (inForeground) {
                this.refresh();
            }
        });
    }

    async getEntitlement(): Promise<Entitlement | null> {
        // Asked on both sides of the request, in case the link came or went during it.
        const wasOnline = Device.isOnline();
        const purchases = await listPurchases().catch(() => null);
        if (!purchases) {
            return null;
        }

        const outcome = await this.accept(purchases);
        if (purchases.some(isPaid)) {
            return createEntitlement(true);
        }

        // Read first, so that a lapse confirmed by this check waits for the next launch.
        const lapsed = await isLapseConfirmed();
        if (outcome === 'none' && wasOnline && Device.isOnline()) {
            await noteAbsence();
        }
        return lapsed ? createEntitlement(false) : null;
    }

    async getTerms(productId: string): Promise<SubscriptionTerms> {
        return (await getOffer(productId)).terms;
    }

    async purchase(productId: string): Promise<PurchaseOutcome> {
        this.buying = true;
        try {
            const result = await checkout(productId);
            if (result === 'cancelled' || result === 'pending') {
                return result;
            }
            const outcome = await this.accept(result === 'unknown' ? await listPurchases() : [result]);
            if (outcome === 'none') {
                throw new StoreError('refused', 'Google Play did not complete the purchase');
            }
            return outcome === 'restored' ? 'purchased' : 'pending';
        } finally {
            this.buying = false;
        }
    }

    async restore(): Promise<RestoreOutcome> {
        const outcome = await this.accept(await listPurchases());
        if (outcome === 'none' && !Device.isOnline()) {
            throw new StoreError('unreachable', 'No internet');
        }
        return outcome;
    }

    manage(productId: string): Promise<void> {
        return openSubscriptionPage(productId);
    }

    onChange(listener: (entitlement: Entitlement) => void): Unsubscribe {
        return this.changes.subscribe(listener);
    }

    /** A restore that nobody asked for, so nobody is told if it fails. */
    private refresh(): void {
        if (!this.buying) {
            this.restore().catch(() => {});
        }
    }

    /** Grants and acknowledges the paid purchase among these, if there is one. */
    private async accept(purchases: Purchase[]): Promise<RestoreOutcome> {
        const paid = purchases.find(isPaid);
        if (!paid) {
            return purchases.some(({ purchaseState }) => purchaseState === 'pending') ? 'pending' : 'none';
        }
        this.changes.emit(createEntitlement(true));
        const [acknowledged] = await Promise.all([acknowledge(paid), clearLapse()]);
        return acknowledged ? 'restored' : 'pending';
    }
}
