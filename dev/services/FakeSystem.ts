import type { SystemService, VolumeKey } from '@/services';
import Emitter, { type Unsubscribe } from '@/utility/Emitter';

/** Android's share sheet, settings, Back and life cycle, worked by hand. */
export default class FakeSystem implements SystemService {
    readonly foreground = new Emitter<boolean>();
    readonly volumeKeys = new Emitter<VolumeKey>();
    /** What each system screen that the app opens would hold. */
    readonly screens = new Emitter<string>();

    private backHandlers: (() => boolean)[] = [];

    onForegroundChange = this.foreground.subscribe;
    captureVolumeKeys = this.volumeKeys.subscribe;

    async share(text: string): Promise<void> {
        this.screens.emit(text);
    }

    async openPinningSettings(): Promise<void> {
        this.screens.emit('Android opens its Security settings here.');
    }

    onBack(handler: () => boolean): Unsubscribe {
        this.backHandlers = [handler, ...this.backHandlers];
        return () => {
            this.backHandlers = this.backHandlers.filter((other) => other !== handler);
        };
    }

    pressBack(): boolean {
        return this.backHandlers.some((handler) => handler());
    }
}
