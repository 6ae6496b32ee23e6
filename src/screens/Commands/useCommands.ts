import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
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
import { describeCommand, describeOutcome } from './words';

interface Commands {
    send(command: Command): void;
    resend(record: CommandRecord): void;
    mob(): void;
}

/** A wet finger bounces: the same command again within this time is the same press. */
const BOUNCE_MS = 500;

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
    const { clock, haptics } = useRuntime().services;
    const lastPress = useRef({ name: '', at: -Infinity });

    const explain = useCallback((block: CommandBlock): void => {
        if (block === 'free') return navigation.navigate('Upgrade');
        if (block !== 'noTarget') return showToast('info', t(`blocked-${block}`), 'top');
        return prompt({
            title: t('no-target-title'),
            message: t('no-target-message'),
            action: t('set-target'),
            onConfirm: () => navigation.navigate('Connection', { showsTarget: true }),
        });
    }, [navigation, prompt]);

    const send = useCallback((command: Command): void => {
        const block = selectCommandBlock(store.getState(), command.type === 'mob');
        if (block) return explain(block);

        const press = { name: describeCommand(command), at: clock.now() };
        if (press.name === lastPress.current.name && press.at - lastPress.current.at < BOUNCE_MS) return;
        lastPress.current = press;
        store.dispatch(sendCommand(command, announce));
    }, [store, explain, clock]);

    const resend = useCallback((record: CommandRecord): void => {
        if (isWaiting(record)) return announce(record);
        if (record.type !== 'mob') return send(record);
        return prompt({
            title: t('mob-resend-title'),
            message: t('mob-resend-message'),
            action: t('mob-resend'),
            isDestructive: true,
            onConfirm: () => send(record),
        });
    }, [send, prompt]);

    const mob = useCallback((): void => {
        const block = selectCommandBlock(store.getState(), true);
        if (block === null || block === 'noTarget') {
            store.dispatch(raiseMob(announce));
            haptics.confirm();
        }
        // Without a target the banner says so; a prompt would cover the position.
        if (block && block !== 'noTarget') explain(block);
    }, [store, haptics, explain]);

    return { send, resend, mob };
}
