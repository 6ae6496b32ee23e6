import clock from '../dev/services/clock';
import createFakeServices from '../dev/services/createFakeServices';
import LocalEntitlement from '../dev/services/LocalEntitlement';

/** Stand-ins with spies on their methods. `clock.sleep` passes time in which no timer runs. */
export default function createServices({ stored = {}, billing = 'offline' } = {}) {
    const services = createFakeServices(stored);
    for (const name of ['wifi', 'screen', 'files', 'haptics', 'sound', 'storage']) {
        Object.keys(services[name]).forEach((method) => jest.spyOn(services[name], method));
    }

    let slept = 0;
    return {
        ...services,
        entitlement: new LocalEntitlement({ expiresAt: null }, billing),
        clock: { now: () => clock.now() + slept, wall: () => clock.wall() + slept, sleep: (ms) => (slept += ms) },
    };
}
