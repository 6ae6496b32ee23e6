import { PRODUCT_ID, StoreError } from '@/services';
import { disk } from '../../test/doubles/asyncStorage';
import { phone, settle, wait } from '../../test/doubles/phone';
import { createOffer, play, purchase, YEARLY_PHASE } from '../../test/doubles/play';
import PlayEntitlement from '.';

const ACKNOWLEDGED_ONCE = [{ purchaseToken: 'purchase-token', isConsumable: false }];

let service: PlayEntitlement;
let changes: boolean[];

/** Opens Play's sheet, which takes the focus, and closes it five minutes later with `outcome`. */
async function buy(outcome: () => unknown) {
    const buying = service.purchase(PRODUCT_ID);
    await wait();
    phone.blur();
    await wait(300000);
    outcome();
    phone.focus();
    return settle(buying, 60000);
}

beforeEach(() => {
    service = new PlayEntitlement();
    changes = [];
    service.onChange(({ active }) => changes.push(active));
});

describe('a free trial', () => {
    const offerTrial = (billingPeriod) => play.offers.push(
        createOffer('trial', { formattedPrice: 'Free', priceAmountMicros: '0', billingPeriod }, YEARLY_PHASE),
    );

    it.each([['P2W', 'week', 2], ['P1M', 'month', 1], ['P4W2D', 'day', 30]])('of %s is in the terms', async (period, unit, count) => {
        offerTrial(period);
        expect(await service.getTerms(PRODUCT_ID)).toEqual({ price: '€29.99', freeTrial: { unit, count } });
    });

    it('is the offer that is bought', async () => {
        offerTrial('P2W');
        service.purchase(PRODUCT_ID).catch(() => {});
        await wait();
        expect(play.sheets[0].subscriptionOffers[0].offerToken).toBe('trial-token');
    });
});

describe('the price', () => {
    it('is the base plan\'s, not a discount\'s', async () => {
        expect(await service.getTerms(PRODUCT_ID)).toEqual({ price: '€29.99', freeTrial: null });
    });

    it('comes after Play has dropped the connection', async () => {
        await service.getTerms(PRODUCT_ID);
        play.connected = false;
        expect(await service.getTerms(PRODUCT_ID)).toEqual({ price: '€29.99', freeTrial: null });
    });

    it.each([[true, 'refused'], [false, 'unreachable']])('with no offer and online %p is %s', async (online, fault) => {
        phone.online = online;
        play.offers = [];
        await expect(service.getTerms(PRODUCT_ID)).rejects.toMatchObject({ fault });
    });

    it.each(['query-product', 'hang'])('is unreachable on %s', async (fault) => {
        play.faults.fetchProducts = fault;
        await expect(settle(service.getTerms(PRODUCT_ID), 20000)).rejects.toMatchObject({ fault: 'unreachable' });
    });
});

describe('buying', () => {
    it('asks for the base plan, grants it and acknowledges it once', async () => {
        expect(await buy(() => play.report())).toBe('purchased');
        expect(play.sheets).toEqual([{ skus: [PRODUCT_ID], subscriptionOffers: [{ sku: PRODUCT_ID, offerToken: 'annual-token' }] }]);
        expect(changes).toEqual([true]);
        expect(play.acknowledgements).toEqual(ACKNOWLEDGED_ONCE);
        expect(play.errorListeners.size).toBe(0);
    });

    it('grants a pending payment only when it clears', async () => {
        expect(await buy(() => play.report({ purchaseState: 'pending' }))).toBe('pending');
        expect([changes, play.acknowledgements]).toEqual([[], []]);
        play.report();
        await wait();
        expect([changes, play.acknowledgements]).toEqual([[true], ACKNOWLEDGED_ONCE]);
    });

    it.each<[string, () => unknown]>([
        ['launch', () => service.getEntitlement()],
        ['return to the app', phone.resume],
    ])('grants a purchase that it cannot acknowledge, and tries again at the next %s', async (_, reopen) => {
        play.faults.finishTransaction = 'network-error';
        expect(await buy(() => play.report())).toBe('pending');
        expect(changes).toEqual([true]);
        play.faults = {};
        reopen();
        await wait();
        expect(play.acknowledgements).toEqual(ACKNOWLEDGED_ONCE);
    });

    it.each([['user-cancelled', 'cancelled'], ['deferred-payment', 'pending']])('takes %s as %s', async (code, outcome) => {
        expect(await buy(() => play.fail(code))).toBe(outcome);
        expect(changes).toEqual([]);
    });

    it.each([
        ['network-error', 'unreachable'],
        ['service-disconnected', 'unreachable'],
        ['billing-unavailable', 'refused'],
        ['item-unavailable', 'refused'],
    ])('rejects %s as %s', async (code, fault) => {
        const error = await buy(() => play.fail(code)).catch((caught) => caught);
        expect(error).toBeInstanceOf(StoreError);
        expect([error.fault, changes]).toEqual([fault, []]);
    });

    it.each<[string, () => unknown]>([
        ['says it is owned already', () => play.fail('already-owned')],
        ['reports no outcome', () => {}],
    ])('goes by the account\'s purchases when Play %s', async (_, outcome) => {
        await expect(buy(outcome)).rejects.toMatchObject({ fault: 'refused' });
        play.purchases = [purchase()];
        expect(await buy(outcome)).toBe('purchased');
        expect(changes).toEqual([true]);
    });
});

describe('restoring', () => {
    it('grants before it resolves, even with broken storage', async () => {
        disk.broken = true;
        play.purchases = [purchase()];
        expect(await service.restore()).toBe('restored');
        expect(changes).toEqual([true]);
    });

    it('says that there is nothing to restore only when online', async () => {
        expect(await service.restore()).toBe('none');
        phone.online = false;
        await expect(service.restore()).rejects.toMatchObject({ fault: 'unreachable' });
    });
});

it('opens Play\'s page for the subscription, or says that it cannot', async () => {
    await service.manage(PRODUCT_ID);
    expect(play.links).toEqual([{ skuAndroid: PRODUCT_ID, packageNameAndroid: 'com.luffline' }]);
    play.faults.deepLink = 'unknown';
    await expect(service.manage(PRODUCT_ID)).rejects.toBeInstanceOf(StoreError);
});
