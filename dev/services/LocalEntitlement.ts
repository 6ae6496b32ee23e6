import {
    type Entitlement, type EntitlementService, PRODUCT_ID, type PurchaseOutcome, type RestoreOutcome, StoreError,
    type SubscriptionTerms,
} from '@/services';
import Emitter from '@/utility/Emitter';
import { pause } from '@/utility/timers';

export const BILLING_MODES = [
    'normal',
    'trial',
    'slow',
    'offline',
    'refusing',
    'pending',
    'subscribed',
    'lapsed',
] as const;
export type BillingMode = typeof BILLING_MODES[number];

/** The store's own record, which outlives the app's storage. */
export interface Account {
    expiresAt: number | null;
}

const YEAR_MS = 365 * 24 * 3600 * 1000;

/** A store with no money in it. */
export default class LocalEntitlement implements EntitlementService {
    private readonly changes = new Emitter<Entitlement>();
    private readonly account: Account;
    private readonly mode: BillingMode;

    onChange = this.changes.subscribe;

    constructor(account: Account, mode: BillingMode = 'normal') {
        this.account = account;
        this.mode = mode;
        if (mode === 'subscribed') account.expiresAt = Date.now() + YEAR_MS;
        if (mode === 'lapsed') account.expiresAt = Date.now() - 1;
    }

    async getEntitlement(): Promise<Entitlement> {
        await this.reach(0);
        return this.record();
    }

    async getTerms(): Promise<SubscriptionTerms> {
        if (this.mode !== 'refusing') await this.reach(100);
        return { price: '€29.99', freeTrial: this.mode === 'trial' ? { unit: 'week', count: 2 } : null };
    }

    async purchase(): Promise<PurchaseOutcome> {
        await this.reach(400);
        if (this.mode === 'pending') return 'pending';
        this.account.expiresAt = Date.now() + YEAR_MS;
        this.changes.emit(this.record());
        return 'purchased';
    }

    async restore(): Promise<RestoreOutcome> {
        await this.reach(400);
        if (!this.record().active) return 'none';
        this.changes.emit(this.record());
        return 'restored';
    }

    manage(): Promise<void> {
        return this.reach(0);
    }

    private async reach(usualMs: number): Promise<void> {
        await pause(this.mode === 'slow' ? 5000 : usualMs);
        if (this.mode === 'offline') throw new StoreError('unreachable');
        if (this.mode === 'refusing') throw new StoreError('refused');
    }

    private record(): Entitlement {
        const { expiresAt } = this.account;
        return { active: expiresAt !== null && expiresAt > Date.now(), productId: PRODUCT_ID, expiresAt, lastCheckedAt: Date.now() };
    }
}
