import { Fragment, type ReactElement } from 'react';
import { ScrollScreen } from '@/components/Screen';
import { Prose, Title } from '@/components/Typography';
import { t } from '@/localisation';
import Steps from '../components/Steps';

const PARTS = ['expedition', 'nmea', 'trouble'] as const;

export default function SetupGuide(): ReactElement {
    return (
        <ScrollScreen title={t('setup-guide')}>
            <Prose>{t('guide-intro')}</Prose>
            {PARTS.map((part) => (
                <Fragment key={part}>
                    <Title>{t(`guide-${part}`)}</Title>
                    <Steps text={t(`guide-${part}-steps`)} />
                </Fragment>
            ))}
        </ScrollScreen>
    );
}
