import { screen } from '@testing-library/react-native';
import { SUBSCRIBED } from '../../../../dev/scenes';
import { launch, press } from '../../../../test/renderApp';

const TWO_WEEKS = { unit: 'week', count: 2 };

async function openSubscription(freeTrial, saved = {}) {
    const { entitlement } = await launch(saved);
    jest.spyOn(entitlement, 'getTerms').mockResolvedValue({ price: '€29.99', freeTrial });
    await press('Settings', /^Subscription/);
}

test('a free trial states its length and the price after it', async () => {
    await openSubscription(TWO_WEEKS);
    expect(screen.getByText(/^Free for 2 weeks, then €29\.99 a year\. It renews until you cancel/)).toBeOnTheScreen();
});

test.each([[TWO_WEEKS, 'Start free trial'], [null, 'Buy']])('with free trial %j, the button is "%s"', async (freeTrial, name) => {
    await openSubscription(freeTrial);
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a subscriber is shown the price without the trial', async () => {
    await openSubscription(TWO_WEEKS, SUBSCRIBED);
    expect(screen.getByText(/^€29\.99 a year/)).toBeOnTheScreen();
});
