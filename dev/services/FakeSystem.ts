import type { SystemService } from '@/services';
import Emitter, { type Unsubscribe } from '@/utility/Emitter';

/** Android's share sheet, settings, Back and life cycle, worked by hand. */
export default class FakeSystem implements SystemService {
    readonly foreground = new Emitter<boolean>();
    readonly shares = new Emitter<string>();
    pinningOpened = false;

    private backHandlers: (() => boolean)[] = [];

    onForegroundChange = this.foreground.subscribe;

    async share(text: string): Promise<void> {
        this.shares.emit(text);
    }

    async openPinningSettings(): Promise<void> {
        this.pinningOpened = true;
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
