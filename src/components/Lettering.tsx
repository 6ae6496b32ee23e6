import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Label } from '@/components/Typography';
import { t } from '@/localisation';

/** Words sized to their tile or plot, which the system's font size leaves alone. */
export const Lettering = styled(Label).attrs({ allowFontScaling: false, numberOfLines: 1 })<{ $size: number }>`
    flex-shrink: 0;
    font-size: ${({ $size }) => $size}px;
    line-height: ${({ $size }) => Math.round($size * 1.25)}px;
`;

export const ShrinkingLettering = styled(Lettering)`
    flex-shrink: 1;
`;

export function describeAge(seconds: number): string {
    if (seconds < 120) return t('age-seconds', { count: seconds });
    if (seconds < 7200) return t('age-minutes', { count: Math.floor(seconds / 60) });
    return t('age-hours', { count: Math.floor(seconds / 3600) });
}

/** How old a value is. */
export function Age({ seconds, size }: { seconds: number; size: number }): ReactElement {
    return <Lettering $size={size} $tone="amber">{describeAge(seconds)}</Lettering>;
}

/** Marks a value in which GPS replaces a missing log or compass. */
export function EstimateMark({ size }: { size: number }): ReactElement {
    return <Lettering $size={size} $tone="amber">{t('estimate-mark')}</Lettering>;
}
