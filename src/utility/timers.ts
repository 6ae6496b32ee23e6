import type { Unsubscribe } from './Emitter';
import { containErrors } from './errors';

export function every(ms: number, action: () => void): Unsubscribe {
    const timer = setInterval(() => containErrors(action), ms);
    return () => clearInterval(timer);
}

export function after(ms: number, action: () => void): Unsubscribe {
    const timer = setTimeout(() => containErrors(action), ms);
    return () => clearTimeout(timer);
}

export function pause(ms: number): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, ms));
}
