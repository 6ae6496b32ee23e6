import type { Unsubscribe } from '@/utility/Emitter';

export interface WifiService {
    isConnected(): Promise<boolean>;
    /** The IPv4 address of the Wi-Fi network's router, or null without one. */
    getGatewayAddress(): Promise<string | null>;
}

export interface StorageService {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export interface PickedFile {
    name: string;
    /** In bytes. Zero if the provider does not report it. */
    size: number;
    /** Decodes the content as UTF-8. */
    readText(): Promise<string>;
}

export interface FileService {
    /** Opens the system's file picker. Null if the user cancels. */
    pickFile(): Promise<PickedFile | null>;
}

export interface ClockService {
    /** Milliseconds from an arbitrary start. Counts through sleep, and ignores changes to the phone's clock. */
    now(): number;
    /** Milliseconds since 1970, for times that are shown or saved. */
    wall(): number;
}

export interface SystemBars {
    hidden: boolean;
    icons: 'light' | 'dark';
}

export interface ScreenService {
    setKeepAwake(on: boolean): void;
    /** From 0 to 1 while the app is in front, or null for the phone's own brightness. */
    setBrightness(brightness: number | null): void;
    /** Applies to both the status bar and the navigation bar. */
    setSystemBars(bars: SystemBars): void;
}

export interface HapticsService {
    /** Vibrates at full strength as an alarm does, and so in silent mode too. */
    vibrate(durationMs: number): void;
}

export type VolumeKey = 'up' | 'down';

export interface SystemService {
    share(text: string): Promise<void>;
    /** Opens the system screen that holds app pinning. Rejects if the phone has none. */
    openPinningSettings(): Promise<void>;
    /** Android's Back. The newest handler goes first, and returns true if it dealt with the press. */
    onBack(handler: () => boolean): Unsubscribe;
    /** Takes the volume keys from Android until the result is called. One listener at a time. */
    captureVolumeKeys(listener: (key: VolumeKey) => void): Unsubscribe;
    /** False when the app is paused, true when it returns to the foreground. */
    onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
}
