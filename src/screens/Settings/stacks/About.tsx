import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { List } from '@/components/ListRow';
import { ScrollScreen } from '@/components/Screen';
import { Caption, Prose, Title } from '@/components/Typography';
import { t } from '@/localisation';
import { version } from '../../../../package.json';
import Fact from '../components/Fact';
import LinkRow from '../components/LinkRow';

export default function About(): ReactElement {
    const { navigate } = useNavigation();
    return (
        <ScrollScreen title={t('about')}>
            <Title>{t('app-name')}</Title>
            <Prose $tone="text">{t('about-intro')}</Prose>
            <Prose>{t('about-safety')}</Prose>
            <Fact label={t('version')} value={version} />
            <List><LinkRow icon={ShieldCheck} title={t('privacy')} onPress={() => navigate('Privacy')} /></List>
            <Caption>{t('about-credits')}</Caption>
        </ScrollScreen>
    );
}
