import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { MARK_STEPS } from '@/commands/groups';
import { type ButtonProps, RowButton } from '@/components/Button';
import type { Tone } from '@/components/Colors';
import { t } from '@/localisation';
import { type CommandRecord, isWaiting } from '@/store/history/types';

interface Props extends ButtonProps {
    /** From `selectUnresolvedCommand`. */
    unresolvedRecord: CommandRecord | null;
}

const OUTLINE_WIDTH = 2;

function describeFailure({ type, state, note }: CommandRecord): { text: string; tone: Tone } {
    // "Failed" would invite another press, which could skip a mark.
    if (MARK_STEPS.includes(type) && note !== 'sendError') {
        return { text: t('flag-check-mark'), tone: 'amber' };
    }
    if (state === 'failed') return { text: t('flag-failed'), tone: 'red' };
    return { text: t('flag-unconfirmed'), tone: 'amber' };
}

/** A command's button, which keeps showing a failure until a later command corrects it. */
export default function CommandButton({ unresolvedRecord, ...props }: Props): ReactElement {
    const theme = useTheme();
    if (!unresolvedRecord) return <RowButton variant="command" {...props} />;
    if (isWaiting(unresolvedRecord)) {
        return <RowButton variant="command" {...props} detail={t('flag-waiting')} />;
    }

    const { text, tone } = describeFailure(unresolvedRecord);
    return (
        <RowButton
            variant="command"
            {...props}
            detail={text}
            detailTone={tone}
            accessibilityHint={text}
            style={{ borderWidth: OUTLINE_WIDTH, borderColor: theme[tone] }}
        />
    );
}
