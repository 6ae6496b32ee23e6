import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/Screen';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { changeSettings } from '@/store/settings';
import { PALETTE_NAMES } from '@/store/settings/types';
import ChoiceList from '../components/ChoiceList';

export default function Palette(): ReactElement {
    const dispatch = useAppDispatch();
    const current = useAppSelector((state) => state.settings.palette);
    return (
        <ScrollScreen title={t('palette')}>
            <ChoiceList
                title={t('palette-choice')}
                choices={PALETTE_NAMES}
                value={current}
                describe={(name) => ({ title: t(`palette-${name}`), detail: t(`palette-${name}-detail`) })}
                onChange={(palette) => dispatch(changeSettings({ palette }))}
            />
        </ScrollScreen>
    );
}
