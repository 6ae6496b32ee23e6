import { expect } from '@playwright/test';
import { asStored, SUBSCRIBED } from '../../dev/scenes';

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
    flip = (name) => this.control('switch', name).tap();

    async tap(...names) {
        for (const name of names) await this.button(name).tap();
    }

    /** Taps a prompt's action after the interval in which the app would ignore it as a bounced tap. */
    async confirmPrompt(name) {
        await this.page.waitForTimeout(500);
        await this.tap(name);
    }

    choose(name, group) {
        return (group ? this.control('radiogroup', group) : this.page).getByRole('radio', { name, exact: true }).first().tap();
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
        await this.devTools.send('Input.dispatchTouchEvent', { type, touchPoints: touchPoints.map((point, id) => ({ ...point, id })) });
    }

    /** Keeps a finger down for `ms`, while it slides by `dx` and `dy`. */
    async hold(locator, ms, { dx = 0, dy = 0 } = {}) {
        await locator.scrollIntoViewIfNeeded();
        const box = await locator.boundingBox();
        const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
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

    async tapWithTwoFingers() {
        await this.touch('touchStart', { x: 100, y: 300 }, { x: 260, y: 300 });
        await this.touch('touchEnd');
    }
}
