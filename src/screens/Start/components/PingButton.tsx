import { type ReactElement, useMemo } from 'react';
import type { LineEnd } from '@/calculations/start/line';
import { SIDE_TONES } from '@/components/Colors';
import useLive from '@/hooks/useLive';
import useRuntime from '@/hooks/useRuntime';
import { readEnd } from '@/instruments/start/readLine';
import type { LiveQuery } from '@/instruments/types';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectKeptStart } from '@/store/start/selectors';
import CommandButton from '../../Commands/components/CommandButton';
import useStartActions, { PING_COMMANDS } from '../useStartActions';
import useUnresolvedCommand from '../useUnresolvedCommand';
import { describePingAge } from '../words';

function toWholeMinutes(durationMs: number): number {
    return Math.floor(durationMs / 60_000);
}

export default function PingButton({ end }: { end: LineEnd }): ReactElement {
    const { clock } = useRuntime().services;
    const { pingEnd } = useStartActions();
    const ping = useAppSelector((state) => selectKeptStart(state)?.[end]);
    const unresolvedRecord = useUnresolvedCommand(PING_COMMANDS[end]);

    const age = useLive(useMemo((): LiveQuery<{ minutes: number | null } | null> => ({
        channelIds: [],
        read({ readings, pingObserver }, now) {
            if (ping) return { minutes: toWholeMinutes(clock.wall() - ping.timestamp) };
            const movedAt = pingObserver.movedAt[end];
            return readEnd(readings, end) && { minutes: movedAt === null ? null : toWholeMinutes(now - movedAt) };
        },
    }), [end, ping, clock]));

    const title = t(`command-${PING_COMMANDS[end]}`);
    const detail = age ? describePingAge(age.minutes) : t('ping-not-set');
    return (
        <CommandButton
            title={title}
            aria-label={title}
            detail={detail}
            accessibilityHint={detail}
            tone={SIDE_TONES[end]}
            unresolvedRecord={unresolvedRecord}
            onPress={() => pingEnd(end)}
        />
    );
}
