import type { Unsubscribe } from './Emitter';

export function every(ms: number, action: () => void): Unsubscribe {
    const timer = setInterval(action, ms);
    return () => clearInterval(timer);
}

export function after(ms: number, action: () => void): Unsubscribe {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
}

export function pause(ms: number): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, ms));
}
