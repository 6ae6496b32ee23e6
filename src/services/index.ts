import type {
    ClockService, FileService, HapticsService, ScreenService, StorageService, SystemService, WifiService,
} from './device';
import type { EntitlementService } from './entitlement';
import type { SocketService } from './socket';
import type { TcpService } from './tcp';
import type { BackgroundService, SoundService } from './watch';

export * from './device';
export * from './entitlement';
export * from './socket';
export * from './tcp';
export * from './watch';

/** Everything the app needs from the device. The entry point hands it in. */
export interface Services {
    socket: SocketService;
    tcp: TcpService;
    wifi: WifiService;
    entitlement: EntitlementService;
    storage: StorageService;
    files: FileService;
    clock: ClockService;
    screen: ScreenService;
    haptics: HapticsService;
    sound: SoundService;
    background: BackgroundService;
    system: SystemService;
}
