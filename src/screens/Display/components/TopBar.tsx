import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { color } from '@/components/Colors';
import ErrorBoundary from '@/components/ErrorBoundary';
import { useIfUnlocked } from '@/components/guards';
import Icon from '@/components/Icon';
import { Row } from '@/components/Layout';
import Touchable from '@/components/Touchable';
import { Caption, fonts, Text, TIGHT_FONT_SCALE } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectCurrentPage, selectVisiblePages } from '@/store/entitlement/selectors';
import MobButton from '../../Mob/MobButton';
import { getPageName } from '../../pageWords';
import LinkStatus from './LinkStatus';

const MAX_DOTS = 8;

const Bar = styled(Row)`
    border-bottom-width: 1px;
    border-color: ${color('hairline')};
`;

const PageTitle = styled(Touchable)`
    flex: 1;
    height: 48px;
    padding-left: 12px;
    min-width: 48px;
    justify-content: center;
    gap: 2px;
`;

const Name = styled(Text)`
    flex-shrink: 1;
    font-family: ${fonts.semiBold};
    font-size: 17px;
`;

const Dot = styled.View<{ $isCurrent: boolean }>`
    width: ${({ $isCurrent }) => ($isCurrent ? 12 : 4)}px;
    height: 4px;
    border-radius: 2px;
    background-color: ${({ theme, $isCurrent }) => ($isCurrent ? theme.accent : theme.stale)};
`;

export default function TopBar({ onEditPage }: { onEditPage(): void }): ReactElement {
    const navigation = useNavigation();
    const ifUnlocked = useIfUnlocked('display');
    const pages = useAppSelector(selectVisiblePages);
    const page = useAppSelector(selectCurrentPage);
    const isLocked = useAppSelector(({ settings }) => settings.dataLock || settings.pageLock);
    const place = { number: pages.indexOf(page) + 1, total: pages.length };

    return (
        <Bar $gap={0}>
            <PageTitle
                testID="page-title"
                aria-label={t('page-place', { ...place, name: getPageName(page) })}
                accessibilityHint={t('page-title-hint')}
                onPress={() => ifUnlocked(() => navigation.navigate('PagePicker'))}
                onLongPress={() => onEditPage()}
            >
                <Row $gap={3}>
                    <Name numberOfLines={1} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>{getPageName(page)}</Name>
                    <Icon glyph={isLocked ? Lock : ChevronDown} size={14} />
                </Row>
                {pages.length > MAX_DOTS && <Caption maxFontSizeMultiplier={TIGHT_FONT_SCALE}>{t('place', place)}</Caption>}
                {pages.length > 1 && pages.length <= MAX_DOTS && (
                    <Row $gap={3}>{pages.map(({ id }) => <Dot key={id} $isCurrent={id === page.id} />)}</Row>
                )}
            </PageTitle>
            <ErrorBoundary fallback={null}><LinkStatus /></ErrorBoundary>
            <MobButton isCompact />
        </Bar>
    );
}
