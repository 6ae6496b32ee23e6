import type { Unsubscribe } from '@/utility/Emitter';

/** The annual subscription's product id in the Play Console. */
export const PRODUCT_ID = 'luffline_annual';

export interface Entitlement {
    active: boolean;
    productId: string;
    /** Play gives no expiry date, so this is null on Android. Nothing lapses by it. */
    expiresAt: number | null;
    lastCheckedAt: number;
}

/** `pending`: the payment, or its acknowledgement, needs the app to be opened online again. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';
export type RestoreOutcome = 'restored' | 'pending' | 'none';
export type StoreFault = 'unreachable' | 'refused';

export interface Period {
    unit: 'day' | 'week' | 'month' | 'year';
    count: number;
}

export interface SubscriptionTerms {
    /** The yearly price, as the store words it. */
    price: string;
    /** Null unless the store offers this account a free trial. */
    freeTrial: Period | null;
}

export class StoreError extends Error {
    readonly fault: StoreFault;

    constructor(fault: StoreFault, message: string = fault) {
        super(message);
        this.fault = fault;
    }
}

/** The app store. Every call may reject with a `StoreError`, which never changes the entitlement. */
export interface EntitlementService {
    /** Asked once at launch. Null means no definite answer: what is stored still holds. */
    getEntitlement(): Promise<Entitlement | null>;
    getTerms(productId: string): Promise<SubscriptionTerms>;
    /** What this or `restore` grants comes through `onChange`, before the promise resolves. */
    purchase(productId: string): Promise<PurchaseOutcome>;
    restore(): Promise<RestoreOutcome>;
    /** Opens the store's own page for cancelling or changing payment. */
    manage(productId: string): Promise<void>;
    onChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
}
