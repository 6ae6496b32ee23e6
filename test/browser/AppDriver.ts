import { expect } from '@playwright/test';
import { BOUNCE_INTERVAL_MS, BOUNCE_RADIUS_DP } from '@/hooks/useBounceDetector';
import { asStored, SUBSCRIBED } from '../../dev/scenes';

/** Runs in the page: records the last touch as the app's bounce detector does. */
function recordTouches() {
    const recordTouch = ({ clientX: x, clientY: y, target }) => {
        const touch = { x, y, target, handledAt: Infinity };
        window.lastTouch = touch;
        setTimeout(() => setTimeout(() => Object.assign(touch, { handledAt: performance.now() })));
    };
    ['pointerup', 'click'].forEach((type) => document.addEventListener(type, recordTouch, true));
}

/** Runs in the page: whether a tap on `element` now could be ignored as a bounce. */
function wouldBounce(element, { intervalMs, radius }) {
    const { x, y, target, handledAt = -Infinity } = window.lastTouch ?? {};
    if (performance.now() - handledAt > intervalMs) return false;
    const box = element.getBoundingClientRect();
    const [dx, dy] = [box.x + box.width / 2 - x, box.y + box.height / 2 - y];
    // A sheet may still be sliding, and Playwright scrolls to an element that is out of view.
    const canMove = element.closest('[role=dialog]') || box.top < 0 || box.bottom > window.innerHeight;
    return element.contains(target) || Math.hypot(dx, canMove ? 0 : dy) < radius;
}

/** Drives the app through its visible controls, with real touch events. */
export default class AppDriver {
    constructor(page, listenPort) {
        this.page = page;
        this.listenPort = listenPort;
    }

    /** Opens the app with this already saved. It listens on a port of its own, so that tests can run side by side. */
    async launch({ subscribed = false, query = '', settings = {}, ...saved } = {}) {
        const stored = asStored({ ...saved, ...(subscribed && SUBSCRIBED), settings: { listenPort: this.listenPort, ...settings } });
        await this.page.addInitScript((entries) => {
            if (!sessionStorage.seeded) Object.assign(localStorage, entries);
            sessionStorage.seeded = true;
        }, stored);
        await this.page.addInitScript(recordTouches);
        await this.page.goto(`/?${query}${subscribed ? '&billing=subscribed' : ''}`);
        await expect(this.page.getByTestId('link-status')).toBeVisible();
    }

    async restart(query = '') {
        await this.page.waitForTimeout(400);
        await this.page.goto(`/?${query}`);
    }

    text = (text) => this.page.getByText(text).filter({ visible: true }).first();
    control = (role, name) => this.page.getByRole(role, { name, exact: true }).last();
    button = (name) => this.control('button', name);
    tile = (slot) => this.page.getByTestId(`tile-${slot}`);
    figure = (slot) => this.tile(slot).getByTestId('figure').first();
    title = () => this.page.getByTestId('page-title');
    sheet = () => this.page.getByRole('dialog');
    back = () => this.page.keyboard.press('Escape');
    pressVolumeKey = (key) => this.page.keyboard.press(key === 'up' ? 'PageUp' : 'PageDown');
    flip = (name) => this.press(this.control('switch', name));

    /** Waits until the app would not ignore a tap on `locator` as a bounce of the previous tap. */
    async waitOutBounce(locator) {
        const limits = { intervalMs: BOUNCE_INTERVAL_MS + 30, radius: BOUNCE_RADIUS_DP + 8 };
        while (await locator.evaluate(wouldBounce, limits)) await this.page.waitForTimeout(40);
    }

    /** A deliberate tap. Use it instead of `locator.tap`. */
    async press(locator) {
        await this.waitOutBounce(locator);
        await locator.tap();
    }

    async tap(...names) {
        for (const name of names) await this.press(this.button(name));
    }

    choose(name, group) {
        const parent = group ? this.control('radiogroup', group) : this.page;
        return this.press(parent.getByRole('radio', { name, exact: true }).first());
    }

    async type(label, text) {
        await this.control('textbox', label).fill(text);
        await this.control('textbox', label).press('Enter');
    }

    async pickChannel(label) {
        await this.control('textbox', 'Search channels').fill(label);
        await this.choose(new RegExp(`^${label},`));
    }

    async editPages() {
        await this.hold(this.title(), 800);
        await this.button('Done').tap({ trial: true });
    }

    async touch(type, ...touchPoints) {
        this.devTools ??= await this.page.context().newCDPSession(this.page);
        await this.devTools.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: touchPoints.map((point, id) => ({ id, ...point })),
        });
    }

    async getCentre(locator) {
        const { x, y, width, height } = await locator.boundingBox();
        return { x: x + width / 2, y: y + height / 2 };
    }

    /** Holds the visible MOB control until the phone buzzes. */
    async holdMob() {
        const root = this.page.locator('html');
        const buzzCount = Number(await root.getAttribute('data-buzzes'));
        await this.touch('touchStart', await this.getCentre(this.button('MOB · hold 1 s')));
        await expect(root).toHaveAttribute('data-buzzes', String(buzzCount + 1));
        await this.touch('touchEnd');
    }

    /** Whether the toast, once it has stopped moving, overlaps `locator`. */
    async isCoveredByToast(locator) {
        const toast = await this.page.getByTestId('toast').elementHandle();
        await toast.waitForElementState('stable');
        const [a, b] = [await toast.boundingBox(), await locator.boundingBox()];
        return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
    }

    /** Keeps a finger down for `ms`, while it slides by `dx` and `dy`. */
    async hold(locator, ms, { dx = 0, dy = 0 } = {}) {
        await locator.scrollIntoViewIfNeeded();
        const { x, y } = await this.getCentre(locator);
        await this.touch('touchStart', { x, y });
        for (let step = 1; step <= 10 && (dx || dy); step++) {
            await this.touch('touchMove', { x: x + dx * step / 10, y: y + dy * step / 10 });
        }
        await this.page.waitForTimeout(ms);
        await this.touch('touchEnd');
    }

    /** The finger rests before it lifts, or Chromium would take the next tap for the end of a fling. */
    drag(name, dy) {
        return this.hold(this.control('slider', `Reorder ${name}`), 400, { dy });
    }

    async swipe(direction) {
        await this.hold(this.page.locator('#root'), 20, { dx: direction === 'left' ? -160 : 160 });
        await this.page.waitForTimeout(500);
    }

    async tapWithTwoFingers(durationMs = 0) {
        await this.touch('touchStart', { x: 100, y: 300 }, { x: 260, y: 300 });
        await this.page.waitForTimeout(durationMs);
        await this.touch('touchEnd');
    }
}
