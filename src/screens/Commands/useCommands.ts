import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Command } from '@/commands/types';
import { usePrompt } from '@/components/Prompt';
import { showToast, type ToastKind } from '@/components/Toasts';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppStore } from '@/store';
import { type CommandBlock, selectCommandBlock } from '@/store/entitlement/selectors';
import { sendCommand } from '@/store/history/actions';
import { type CommandRecord, isWaiting } from '@/store/history/types';
import { raiseMob } from '@/store/mob/actions';
import { selectHasAlarm } from '@/store/mob/selectors';
import { describeCommand, describeOutcome } from './words';

interface Commands {
    send(command: Command): void;
    resend(record: CommandRecord): void;
    sendMob(): void;
}

/** Long enough to feel through a glove and a waterproof case. */
const MOB_VIBRATION_MS = 400;

function toastKind(record: CommandRecord): ToastKind {
    if (record.state === 'acked') return record.note ? 'info' : 'success';
    return record.state === 'sent' || isWaiting(record) ? 'info' : 'error';
}

function announce(record: CommandRecord): void {
    showToast(toastKind(record), `${describeCommand(record)}: ${describeOutcome(record)}`, 'top');
}

/** Sends commands for a screen, and explains whatever stops one. */
export default function useCommands(): Commands {
    const store = useAppStore();
    const navigation = useNavigation();
    const prompt = usePrompt();
    const { haptics } = useRuntime().services;

    const explain = useCallback((block: CommandBlock): void => {
        if (block === 'free') return navigation.navigate('Upgrade', { feature: 'commands' });
        if (block !== 'noTarget') return showToast('info', t(`blocked-${block}`), 'top');
        return prompt({
            title: t('no-target-title'),
            message: t('no-target-message'),
            action: t('set-target'),
            onConfirm: () => navigation.navigate('Connection', { showsTarget: true }),
        });
    }, [navigation, prompt]);

    const send = useCallback((command: Command): void => {
        const block = selectCommandBlock(store.getState(), false);
        if (block) explain(block);
        else store.dispatch(sendCommand(command, announce));
    }, [store, explain]);

    const sendMob = useCallback((previousRecord?: CommandRecord): void => {
        const block = selectCommandBlock(store.getState(), true);
        // A new alarm is always saved, and its banner reports what was not sent.
        if (block && previousRecord) return explain(block);
        store.dispatch(raiseMob(announce, previousRecord));
        haptics.vibrate(MOB_VIBRATION_MS);
    }, [store, haptics, explain]);

    const resend = useCallback((record: CommandRecord): void => {
        if (isWaiting(record)) return announce(record);
        if (record.type !== 'mob') return send(record);
        return prompt({
            title: t('mob-resend-title'),
            message: t(selectHasAlarm(store.getState(), record.id) ? 'mob-resend-message' : 'mob-resend-new'),
            action: t('mob-resend'),
            isDestructive: true,
            onConfirm: () => sendMob(record),
        });
    }, [store, send, sendMob, prompt]);

    return { send, resend, sendMob };
}
