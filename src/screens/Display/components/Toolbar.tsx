import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { color } from '@/components/Colors';
import Icon from '@/components/Icon';
import { showToast } from '@/components/Toasts';
import Touchable from '@/components/Touchable';
import { Label, TIGHT_FONT_SCALE } from '@/components/Typography';
import useIsLandscape from '@/hooks/useIsLandscape';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { changeSettings } from '@/store/settings';
import { selectSettings } from '@/store/settings/selectors';

interface ToolProps {
    title: string;
    icon: LucideIcon;
    /** Set on toggles only. */
    isOn?: boolean;
    onPress(): void;
}

const Bar = styled.View`
    flex-direction: row;
    justify-content: center;
    border-top-width: 1px;
    border-color: ${color('hairline')};
    background-color: ${color('sheet')};
`;

const Rail = styled(Bar)`
    flex-direction: column;
    padding: 0 3px;
    border-top-width: 0;
    border-left-width: 1px;
`;

const Body = styled(Touchable)`
    flex: 1;
    max-width: 180px;
    min-height: 58px;
    max-height: 140px;
    align-items: center;
    justify-content: center;
    gap: 3px;
`;

const Name = styled(Label)`
    font-size: 13px;
`;

function Tool({ title, icon, isOn, onPress }: ToolProps): ReactElement {
    const tone = isOn ? 'accent' : 'secondary';
    return (
        <Body isMultiTouch role={isOn === undefined ? 'button' : 'switch'} aria-checked={isOn} onPress={onPress}>
            <Icon glyph={icon} tone={tone} size={22} />
            <Name $tone={tone} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>{title}</Name>
        </Body>
    );
}

export default function Toolbar(): ReactElement {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const Container = useIsLandscape() ? Rail : Bar;
    const { dataLock, pageLock } = useAppSelector(selectSettings);

    const handleDataLock = (): void => {
        dispatch(changeSettings({ dataLock: !dataLock }));
    };

    const handlePageLock = (): void => {
        dispatch(changeSettings({ pageLock: !pageLock }));
        if (!pageLock) showToast('info', t('page-lock-hint'));
    };

    return (
        <Container role="toolbar">
            <Tool title={t('data-lock')} icon={dataLock ? Lock : LockOpen} isOn={dataLock} onPress={handleDataLock} />
            <Tool title={t('page-lock')} icon={pageLock ? Minimize : Maximize} isOn={pageLock} onPress={handlePageLock} />
            <Tool title={t('commands')} icon={Flag} onPress={() => navigation.navigate('Commands')} />
            <Tool title={t('settings')} icon={SettingsIcon} onPress={() => navigation.navigate('Settings')} />
        </Container>
    );
}
