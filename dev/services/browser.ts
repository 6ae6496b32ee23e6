// What stands in for the phone's own parts in a browser. State that a browser cannot show goes on <html data-…>.
import type { FileService, HapticsService, ScreenService, StorageService, SystemService } from '@/services';
import FakeSystem from './FakeSystem';
import type { Account } from './LocalEntitlement';

const { dataset } = document.documentElement;

export const screen: ScreenService = {
    setKeepAwake: (on) => Object.assign(dataset, { keepAwake: on }),
    setBrightness(brightness) {
        dataset.brightness = String(brightness ?? 'system');
        document.body.style.opacity = brightness === null ? '' : String(brightness ** 0.25);
    },
    setSystemBars: ({ hidden, icons }) => Object.assign(dataset, { fullscreen: hidden, barIcons: icons }),
};

export const haptics: HapticsService = {
    vibrate: () => Object.assign(dataset, { buzzes: Number(dataset.buzzes ?? 0) + 1 }),
};

export const files: FileService = {
    pickFile: () => new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => {
            const file = input.files?.[0];
            resolve(file ? { name: file.name, size: file.size, readText: () => file.text() } : null);
        });
        input.click();
    }),
};

/** In a cookie, so that clearing the app's storage is like reinstalling. */
export const account: Account = {
    get expiresAt(): number | null {
        return Number(/subscription=(\d+)/.exec(document.cookie)?.[1]) || null;
    },
    set expiresAt(time: number | null) {
        document.cookie = `subscription=${time}; max-age=31536000; samesite=strict`;
    },
};

/** `preset` is what a key holds until it is first written. */
export function createStorage(prefix: string, preset: Partial<Record<string, string>>): StorageService {
    return {
        getItem: async (key) => localStorage.getItem(prefix + key) ?? preset[key] ?? null,
        setItem: async (key, value) => localStorage.setItem(prefix + key, value),
        removeItem: async (key) => localStorage.removeItem(prefix + key),
    };
}

/** Escape is Back, a hidden tab is a paused app, and a plain dialog stands in for Android's own screens. */
export function createSystem(): SystemService {
    const system = new FakeSystem();
    const dialog = document.querySelector('dialog');
    system.screens.subscribe((text) => {
        dialog?.querySelector('textarea')?.replaceChildren(text);
        dialog?.showModal();
    });
    document.addEventListener('visibilitychange', () => system.foreground.emit(!document.hidden));
    window.addEventListener('keydown', ({ key }) => key === 'Escape' && !dialog?.open && system.pressBack(), true);
    window.addEventListener('keydown', ({ key }) => {
        if (key === 'PageUp' || key === 'AudioVolumeUp') system.volumeKeys.emit('up');
        if (key === 'PageDown' || key === 'AudioVolumeDown') system.volumeKeys.emit('down');
    });
    return system;
}
