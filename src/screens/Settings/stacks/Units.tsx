import type { ReactElement } from 'react';
import { DEPTH_UNITS, NORTHS, SPEED_UNITS } from '@/channels/types';
import { ScrollScreen } from '@/components/Screen';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import ChoiceList from '../components/ChoiceList';
import LockNotice from '../components/LockNotice';
import useSettings from '../useSettings';

export default function Units(): ReactElement {
    const [settings, change] = useSettings();
    return (
        <ScrollScreen title={t('units')}>
            <LockNotice />
            <ChoiceList
                title={t('speed')}
                choices={SPEED_UNITS}
                value={settings.speedUnit}
                describe={(unit) => ({ title: t(`unit-${unit}`) })}
                onChange={(speedUnit) => change({ speedUnit })}
            />
            <ChoiceList
                title={t('depth')}
                choices={DEPTH_UNITS}
                value={settings.depthUnit}
                describe={(unit) => ({ title: t(`unit-${unit}`) })}
                onChange={(depthUnit) => change({ depthUnit })}
            />
            <ChoiceList
                title={t('bearings')}
                choices={NORTHS}
                value={settings.north}
                describe={(north) => ({ title: t(`north-${north}`) })}
                onChange={(north) => change({ north })}
            />
            <Caption>{t('north-note')}</Caption>
        </ScrollScreen>
    );
}
