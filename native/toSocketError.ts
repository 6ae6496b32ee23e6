import { SocketError, type SocketFault } from '@/services';

const FAULT_PATTERNS: [SocketFault, RegExp][] = [
    ['inUse', /EADDRINUSE|already in use/i],
    ['notPermitted', /EACCES|EPERM|permission denied/i],
    ['refused', /ECONNREFUSED|connection refused/i],
];

/** The socket libraries pass on only Java's message, so the fault is read from that. */
export default function toSocketError(error: { message: string | null }): SocketError {
    const message = error.message ?? 'Unknown socket error';
    const match = FAULT_PATTERNS.find(([, pattern]) => pattern.test(message));
    return new SocketError(match?.[0] ?? 'failed', message);
}
