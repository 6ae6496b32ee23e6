import type { ReactElement } from 'react';
import { Stack } from '@/components/Layout';
import { ScrollScreen } from '@/components/Screen';
import { Label, Prose } from '@/components/Typography';
import { t } from '@/localisation';

/** The text is that of docs/privacy-policy.md, which a test holds it to. */
export default function Privacy(): ReactElement {
    return (
        <ScrollScreen title={t('privacy')}>
            {t('privacy-text').split('\n\n').map((part) => part.split('\n')).map(([heading, paragraph]) => (
                <Stack key={heading} $gap={4}>
                    <Label role="heading">{heading}</Label>
                    <Prose>{paragraph}</Prose>
                </Stack>
            ))}
        </ScrollScreen>
    );
}
