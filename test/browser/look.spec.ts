import { expect, test } from './fixtures';
import { TOUR_PAGES, tourFree, tourSubscribed } from './tour';

/** Runs in the page: every colour that is drawn and has any green or blue in it. */
function coloursBesidesRed() {
    const drawn = [...document.querySelectorAll('#root *')].filter((element) => element.checkVisibility()).flatMap((element) => {
        const style = window.getComputedStyle(element);
        const hasText = element.matches('input, textarea') || [...element.childNodes].some((node) => node.nodeName === '#text');
        return [
            style.backgroundColor,
            hasText && style.color,
            style.borderWidth !== '0px' && style.borderTopColor,
            ...(element.matches('svg *') ? [style.fill, style.stroke] : []),
        ];
    });
    return [...new Set(drawn)].filter((colour) => /^rgb/.test(colour) && !/^rgba?\(\d+, 0, 0/.test(colour));
}

/** Runs in the page: every control without a name, or too small for a thumb. */
function poorControls() {
    return [...document.querySelectorAll('#root :is(button, input, textarea, [role=button], [role=radio], [role=switch])')]
        .filter((control) => control.checkVisibility())
        .map((control) => ({ name: control.ariaLabel || control.textContent, box: control.getBoundingClientRect() }))
        .filter(({ name, box }) => !name || Math.min(box.width, box.height) < 47.9)
        .map(({ name, box }) => `${name} ${box.width}×${box.height}`);
}

for (const [user, tour, saved] of [['a subscriber', tourSubscribed, { subscribed: true, pages: TOUR_PAGES }], ['a free user', tourFree, {}]]) {
    test(`at night every screen of ${user} is red on black, with named controls of 48 dp`, async ({ app, page }) => {
        await page.setViewportSize({ width: 360, height: 640 });
        await app.launch({ ...saved, settings: { palette: 'night', demo: tour === tourSubscribed } });
        await tour(app, async (screen) => {
            expect([screen, await page.evaluate(coloursBesidesRed), await page.evaluate(poorControls)]).toEqual([screen, [], []]);
        });
    });
}

test('each palette sets the figures and the system bars', async ({ app, page }) => {
    await app.launch({ settings: { demo: true } });
    for (const [name, colour, icons] of [['Sunlight', '0, 0, 0', 'dark'], ['Night', '240, 0, 0', 'dark'], ['Dark', '255, 255, 255', 'light']]) {
        await app.tap('Settings', /^Palette/);
        await app.choose(new RegExp(`^${name}`));
        await app.tap('Back', 'Back');
        await expect(app.figure(0)).toHaveCSS('color', `rgb(${colour})`);
        await expect(page.locator('html')).toHaveAttribute('data-bar-icons', icons);
    }
});
