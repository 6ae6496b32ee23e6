import type { LineEnd } from '@/calculations/start/line';
import { useIfUnlocked } from '@/components/guards';
import { showToast } from '@/components/Toasts';
import useUndo from '@/components/useUndo';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { locateBow } from '@/race/bow';
import { useAppDispatch, useAppSelector } from '@/store';
import { setLineEnd, setTimer, type StartThunk } from '@/store/start/actions';
import { selectStartOwner } from '@/store/start/selectors';
import useCommands from '../Commands/useCommands';

export const PING_COMMANDS = { port: 'pingPort', starboard: 'pingStbd' } as const;

const CONFIRMATION_VIBRATION_MS = 80;

interface StartActions {
    pingEnd(end: LineEnd): void;
    startTimer(secondsToGun: number): void;
    syncTimer(): void;
    killTimer(): void;
}

/** Returns a function that changes the phone's line or timer, and offers Undo if given a message. */
export function useStartChange(): (change: StartThunk, undoMessage?: string) => void {
    const dispatch = useAppDispatch();
    const ifUnlocked = useIfUnlocked();
    const offerUndo = useUndo('top');
    const { haptics } = useRuntime().services;

    return (change, undoMessage) => ifUnlocked(() => {
        haptics.vibrate(CONFIRMATION_VIBRATION_MS);
        const undoAction = dispatch(change);
        if (undoAction && undoMessage) offerUndo(undoMessage, undoAction);
    });
}

function usePhoneActions(): StartActions {
    const { instruments } = useRuntime();
    const applyChange = useStartChange();
    const getSecondsLeft = (): number | null => instruments.countdown.getSecondsLeft(instruments.clock.now());

    return {
        pingEnd(end) {
            const { bowOffsetMetres } = instruments.getBoat();
            const bow = locateBow(instruments.readings, bowOffsetMetres, instruments.clock.now());
            if (bow) applyChange(setLineEnd(end, bow.position), t(`pinged-${end}`));
            else showToast('error', t('ping-no-fix'), 'top');
        },
        startTimer(secondsToGun) {
            const isCountingDown = (getSecondsLeft() ?? 0) > 0;
            applyChange(setTimer(secondsToGun), isCountingDown ? t('timer-replaced') : undefined);
        },
        syncTimer() {
            const secondsLeft = getSecondsLeft();
            if (secondsLeft === null) showToast('info', t('sync-no-timer'), 'top');
            else applyChange(setTimer(Math.round(secondsLeft / 60) * 60), t('timer-synced'));
        },
        killTimer: () => applyChange(setTimer(null), t('timer-killed')),
    };
}

function useExpeditionActions(): StartActions {
    const { send } = useCommands();
    return {
        pingEnd: (end) => send({ type: PING_COMMANDS[end], argSec: null }),
        startTimer: (argSec) => send({ type: 'timerSet', argSec }),
        syncTimer: () => send({ type: 'timerSync', argSec: null }),
        killTimer: () => send({ type: 'timerKill', argSec: null }),
    };
}

/** The actions of whichever keeps the line and the timer: the phone, or Expedition. */
export default function useStartActions(): StartActions {
    const isKeptByPhone = useAppSelector(selectStartOwner) !== null;
    const phoneActions = usePhoneActions();
    const expeditionActions = useExpeditionActions();
    return isKeptByPhone ? phoneActions : expeditionActions;
}
