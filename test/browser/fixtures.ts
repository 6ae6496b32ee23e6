import { test as base, expect } from '@playwright/test';
import { freePort, openPeer } from '../udp';
import AppDriver from './AppDriver';

export { expect };

export const COLOURS = { green: 'rgb(48, 210, 114)', amber: 'rgb(255, 178, 36)', red: 'rgb(255, 98, 89)', grey: 'rgb(116, 121, 127)', white: 'rgb(255, 255, 255)' };

export const test = base.extend({
    /** Any error or warning in the console fails the test. */
    async app({ page }, provide) {
        const consoleErrors = [];
        page.on('pageerror', (error) => consoleErrors.push(error.message));
        page.on(
            'console',
            (message) => ['error', 'warning'].includes(message.type()) && consoleErrors.push(message.text()),
        );
        await provide(new AppDriver(page, await freePort()));
        expect(consoleErrors).toEqual([]);
    },

    /** A real UDP socket, on the port below the one that the app listens to. */
    async boat({ app }, provide) {
        const peer = await openPeer(app.listenPort - 1);
        let timer;
        await provide(Object.assign(peer, {
            target: { targetIp: '127.0.0.1', targetPort: peer.port },
            say: (text) => peer.send(text, app.listenPort),
            /** Repeats the text, or what the function gives, at 10 Hz. */
            broadcast(text, port = app.listenPort) {
                clearInterval(timer);
                timer = setInterval(() => peer.send(typeof text === 'function' ? text() : text, port), 100);
            },
            fallSilent: () => clearInterval(timer),
            commands: () => peer.received.filter((text) => !/QUERY|#S,/.test(text)),
        }));
        clearInterval(timer);
        peer.close();
    },
});
