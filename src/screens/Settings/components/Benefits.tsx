import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import Icon from '@/components/Icon';
import { Fill, Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Typography';
import { t } from '@/localisation';

/** What the subscription opens. */
export default function Benefits(): ReactElement {
    return (
        <Stack role="list">
            {t('benefits').split('\n').map((benefit) => (
                <Row key={benefit} $gap={10} role="listitem">
                    <Icon glyph={Check} tone="accent" size={18} />
                    <Fill><Text>{benefit}</Text></Fill>
                </Row>
            ))}
        </Stack>
    );
}
