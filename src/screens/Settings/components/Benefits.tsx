import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import Icon from '@/components/Icon';
import { Fill, Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';

/** What the subscription opens with the current source. */
export default function Benefits(): ReactElement {
    const sourceType = useAppSelector((state) => state.settings.sourceType);
    return (
        <Stack role="list">
            {t(`benefits-${sourceType}`).split('\n').map((benefit) => (
                <Row key={benefit} $gap={10} role="listitem">
                    <Icon glyph={Check} tone="accent" size={18} />
                    <Fill><Text>{benefit}</Text></Fill>
                </Row>
            ))}
        </Stack>
    );
}
