import type { Services } from '@/services';
import background from './background';
import clock from './clock';
import PlayEntitlement from './entitlement';
import files from './files';
import haptics from './haptics';
import screen from './screen';
import UdpService from './socket';
import sound from './sound';
import storage from './storage';
import system from './system';
import createTcpService from './tcp';
import wifi from './wifi';

/** The services of an Android phone. */
const services: Services = {
    socket: new UdpService(),
    entitlement: new PlayEntitlement(),
    tcp: createTcpService(),
    wifi,
    storage,
    files,
    clock,
    screen,
    haptics,
    sound,
    background,
    system,
};

export default services;
