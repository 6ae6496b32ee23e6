import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '@/components/Button';
import Input from '@/components/Input';
import { Fill, Row } from '@/components/Layout';
import { ScrollScreen } from '@/components/Screen';
import { showToast } from '@/components/Toasts';
import { Caption, Prose, Title } from '@/components/Typography';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppStore } from '@/store';
import { decodeLayout, encodeLayout, MAX_SHARED_LENGTH } from '@/store/sharing/codec';
import { selectSharedLayout } from '@/store/sharing/selectors';
import ImportPreview from '../components/ImportPreview';

const styles = StyleSheet.create({ pasted: { height: 96, paddingVertical: 12, textAlignVertical: 'top' } });

export default function ShareLayout(): ReactElement {
    const store = useAppStore();
    const { system } = useRuntime().services;
    const [pasted, setPasted] = useState('');
    const layout = useMemo(() => (pasted.trim() === '' ? null : decodeLayout(pasted)), [pasted]);

    const handleShare = (): Promise<void> => {
        const text = `${t('share-message')}\n\n${encodeLayout(selectSharedLayout(store.getState()))}`;
        return system.share(text).catch(() => showToast('error', t('share-failed')));
    };

    return (
        <ScrollScreen title={t('share-layout')} keyboardShouldPersistTaps="handled">
            <Prose>{t('share-intro')}</Prose>
            <Button variant="filled" icon={Share2} title={t('share-pages')} onPress={handleShare} />
            <Row>
                <Fill><Title>{t('import')}</Title></Fill>
                <Button
                    variant="plain"
                    title={t('clear')}
                    disabled={pasted === ''}
                    onPress={() => setPasted('')}
                />
            </Row>
            <Input
                multiline
                aria-label={t('import-paste')}
                placeholder={t('import-paste')}
                autoCapitalize="none"
                style={styles.pasted}
                value={pasted.length > MAX_SHARED_LENGTH ? '' : pasted}
                isInvalid={typeof layout === 'string'}
                onChangeText={setPasted}
            />
            {typeof layout === 'string' && <Caption $tone="red" role="alert">{t(`import-${layout}`)}</Caption>}
            {typeof layout === 'object' && layout && <ImportPreview layout={layout} />}
        </ScrollScreen>
    );
}
