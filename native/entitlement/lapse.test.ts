import { disk } from '../../test/doubles/asyncStorage';
import { phone, settle, wait } from '../../test/doubles/phone';
import { play, purchase } from '../../test/doubles/play';
import PlayEntitlement from '.';

/** Launches the app after each of these gaps, in hours. Null is a launch that leaves the stored entitlement alone. */
async function launches(...gaps: number[]) {
    const answers = [];
    for (const hours of gaps) {
        phone.sleep(hours * 3600000);
        answers.push((await settle(new PlayEntitlement().getEntitlement(), 20000))?.active ?? null);
    }
    return answers;
}

it('finds a subscription offline too, and gives it no expiry', async () => {
    phone.online = false;
    play.purchases = [purchase()];
    expect(await new PlayEntitlement().getEntitlement())
        .toEqual({ active: true, productId: 'luffline_annual', expiresAt: null, lastCheckedAt: Date.now() });
    expect(play.acknowledgements).toEqual([]);
});

it.each([
    ['nothing', []],
    ['a suspended subscription', [purchase({ isSuspendedAndroid: true })]],
    ['another product', [purchase({ productId: 'other' })]],
])('lapses at the launch after Play has twice listed %s, a day apart', async (_, purchases) => {
    play.purchases = purchases;
    expect(await launches(0, 1, 22, 1, 0, 0)).toEqual([null, null, null, null, false, false]);
});

it.each<[string, () => unknown]>([
    ['Play\'s cache is empty offshore', () => (phone.online = false)],
    ['the connection fails', () => (play.faults.initConnection = 'init-connection')],
    ['the connection is declined', () => (play.connects = false)],
    ['the query fails', () => (play.faults.getAvailablePurchases = 'service-error')],
    ['Play never answers', () => (play.faults.getAvailablePurchases = 'hang')],
    ['a payment is pending', () => (play.purchases = [purchase({ purchaseState: 'pending' })])],
    ['storage is broken', () => (disk.broken = true)],
])('changes nothing for weeks while %s', async (_, arrange) => {
    arrange();
    expect(await launches(0, 200, 200, 200)).toEqual([null, null, null, null]);
});

it.each([true, false])('does not count a check during which online turns to %p', async (online) => {
    await launches(0);
    phone.sleep(48 * 3600000);
    phone.online = !online;
    const checking = new PlayEntitlement().getEntitlement();
    phone.online = online;
    await checking;
    phone.online = true;
    expect(await launches(0, 0)).toEqual([null, false]);
});

it('starts over when the subscription is seen again, even once a lapse is confirmed', async () => {
    await launches(0, 24);
    play.purchases = [purchase()];
    expect(await launches(1)).toEqual([true]);
    play.purchases = [];
    expect(await launches(48, 24, 0)).toEqual([null, null, false]);
});

it.each(['{damaged', '9999999999999'])('starts over from the record %p', async (record) => {
    disk.rows.set('luffline/billing:lapse', record);
    expect(await launches(0, 24, 0)).toEqual([null, null, false]);
});

it('ends nothing while the app runs', async () => {
    await launches(0, 24);
    const service = new PlayEntitlement();
    const onChange = jest.fn();
    service.onChange(onChange);
    phone.resume();
    await wait();
    expect(await service.restore()).toBe('none');
    expect(onChange).not.toHaveBeenCalled();
});
