import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Compass from 'lucide-react-native/icons/compass';
import Hash from 'lucide-react-native/icons/hash';
import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useFeatureGuard, useHasFeature } from '@/components/guards';
import Icon from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Lettering } from '@/components/Lettering';
import Touchable from '@/components/Touchable';
import { t } from '@/localisation';
import type { Feature } from '@/store/entitlement/features';
import { TILE_KINDS, type TileKind } from '@/store/pages/tiles';

interface Props {
    value: TileKind;
    onChange(kind: TileKind): void;
}

const KINDS: Record<TileKind, { icon: LucideIcon; feature: Feature }> = {
    number: { icon: Hash, feature: 'basicChannels' },
    target: { icon: Target, feature: 'comparisons' },
    dial: { icon: Compass, feature: 'dial' },
    graph: { icon: ChartLine, feature: 'graphs' },
    shift: { icon: ArrowUpDown, feature: 'comparisons' },
};

const Choices = styled(Row)`
    padding: 0 16px 8px;
`;

const ChoiceBody = styled(Touchable)<{ $isChosen: boolean }>`
    flex: 1;
    height: 50px;
    align-items: center;
    justify-content: center;
    gap: 2px;
    border-radius: 8px;
    background-color: ${({ theme, $isChosen }) => ($isChosen ? theme.accentGround : 'transparent')};
`;

function Choice({ kind, value, onChange }: Props & { kind: TileKind }): ReactElement {
    const { icon, feature } = KINDS[kind];
    const requireFeature = useFeatureGuard();
    const isOpen = useHasFeature(feature);
    const isChosen = kind === value;
    const tone = isChosen ? 'accent' : 'secondary';
    const name = t(`kind-${kind}`);

    return (
        <ChoiceBody
            role="radio"
            aria-checked={isChosen}
            aria-label={isOpen ? name : t('locked-name', { name })}
            $isChosen={isChosen}
            onPress={() => isChosen || requireFeature(feature, () => onChange(kind))}
        >
            <Icon glyph={isOpen ? icon : Lock} tone={tone} size={18} />
            <Lettering $size={13} $tone={tone}>{name}</Lettering>
        </ChoiceBody>
    );
}

export default function KindPicker(props: Props): ReactElement {
    return (
        <Choices $gap={0} role="radiogroup" aria-label={t('kind')}>
            {TILE_KINDS.map((kind) => <Choice key={kind} kind={kind} {...props} />)}
        </Choices>
    );
}
