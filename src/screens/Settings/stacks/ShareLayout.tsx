import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useMemo, useState } from 'react';
import Button from '@/components/Button';
import { Fill, Row } from '@/components/Layout';
import { List } from '@/components/ListRow';
import { ScrollScreen } from '@/components/Screen';
import SwitchRow from '@/components/SwitchRow';
import { showToast } from '@/components/Toasts';
import { Caption, Prose, Title } from '@/components/Typography';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppSelector, useAppStore } from '@/store';
import { listSetParts } from '@/store/sharing/boat';
import { decodeLayout, encodeLayout, MAX_SHARED_LENGTH } from '@/store/sharing/codec';
import { selectSharedLayout } from '@/store/sharing/selectors';
import ImportPreview from '../components/ImportPreview';
import PasteInput from '../components/PasteInput';

export default function ShareLayout(): ReactElement {
    const store = useAppStore();
    const { system } = useRuntime().services;
    const boat = useAppSelector((state) => state.boat);
    const hasBoat = useMemo(() => listSetParts(boat).length > 0, [boat]);
    const [includesBoat, setIncludesBoat] = useState(false);
    const [pasted, setPasted] = useState('');
    const layout = useMemo(() => (pasted.trim() === '' ? null : decodeLayout(pasted)), [pasted]);

    const handleShare = (): Promise<void> => {
        const sharedLayout = { ...selectSharedLayout(store.getState()), ...(includesBoat && { boat }) };
        const text = `${t('share-message')}\n\n${encodeLayout(sharedLayout)}`;
        return system.share(text).catch(() => showToast('error', t('share-failed')));
    };

    return (
        <ScrollScreen title={t('share-layout')} keyboardShouldPersistTaps="handled">
            <Prose>{t('share-intro')}</Prose>
            {hasBoat && (
                <List><SwitchRow title={t('share-boat')} value={includesBoat} onChange={setIncludesBoat} /></List>
            )}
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
            <PasteInput
                label={t('import-paste')}
                value={pasted.length > MAX_SHARED_LENGTH ? '' : pasted}
                isInvalid={typeof layout === 'string'}
                onChangeText={setPasted}
            />
            {typeof layout === 'string' && <Caption $tone="red" role="alert">{t(`import-${layout}`)}</Caption>}
            {typeof layout === 'object' && layout && <ImportPreview layout={layout} />}
        </ScrollScreen>
    );
}
