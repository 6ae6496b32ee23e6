import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { RowButton } from '@/components/Button';
import type { Tone } from '@/components/Colors';
import { Centred, Row } from '@/components/Layout';
import { Label, TIGHT_FONT_SCALE } from '@/components/Typography';
import { useAppSelector } from '@/store';

interface Props {
    message: string;
    tone?: Tone;
    actions?: { title: string; onPress(): void }[];
}

const Body = styled(Centred)`
    gap: 10px;
    padding: 0 12px;
`;

const Message = styled(Label).attrs({ maxFontSizeMultiplier: TIGHT_FONT_SCALE })`
    max-width: 440px;
    font-size: 18px;
    text-align: center;
`;

const Actions = styled(Row)`
    width: 100%;
    max-width: 440px;
`;

/** Replaces the picture while the line cannot be used. */
export default function LineMessage({ message, tone = 'secondary', actions }: Props): ReactElement {
    const isPageLocked = useAppSelector((state) => state.settings.pageLock);
    return (
        <Body>
            <Message $tone={tone}>{message}</Message>
            {actions && !isPageLocked && (
                <Actions>{actions.map((action) => <RowButton key={action.title} isMultiTouch {...action} />)}</Actions>
            )}
        </Body>
    );
}
