import type { Services } from '@/services';
import clock from './clock';
import PlayEntitlement from './entitlement';
import files from './files';
import haptics from './haptics';
import screen from './screen';
import UdpService from './socket';
import storage from './storage';
import system from './system';
import tcp from './tcp';
import wifi from './wifi';

/** The services of an Android phone. */
const services: Services = {
    socket: new UdpService(),
    entitlement: new PlayEntitlement(),
    tcp,
    wifi,
    storage,
    files,
    clock,
    screen,
    haptics,
    system,
};

export default services;
