import { FlashList } from '@shopify/flash-list';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useCallback } from 'react';
import styled from 'styled-components/native';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import { useIfUnlocked } from '@/components/guards';
import { usePrompt } from '@/components/Prompt';
import Screen, { Content } from '@/components/Screen';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { clearHistory } from '@/store/history';
import type { CommandRecord } from '@/store/history/types';
import HistoryRow from '../components/HistoryRow';
import useCommands from '../useCommands';

const Body = styled(Content)`
    flex: 1;
    padding: 0 4px;
    gap: 4px;
`;

const Hint = styled(Caption)`
    padding: 0 12px;
`;

export default function History(): ReactElement {
    const dispatch = useAppDispatch();
    const prompt = usePrompt();
    const ifUnlocked = useIfUnlocked();
    const { resend } = useCommands();
    const records = useAppSelector((state) => state.history.records);
    const renderRow = useCallback(({ item }: { item: CommandRecord }) => <HistoryRow record={item} onPress={resend} />, [resend]);

    const handleClear = (): void => ifUnlocked(() => prompt({
        title: t('clear-history-title'),
        message: t('clear-history-message', { count: records.length }),
        action: t('clear'),
        isDestructive: true,
        onConfirm: () => dispatch(clearHistory()),
    }));

    if (records.length === 0) {
        return <Screen title={t('history')}><EmptyState icon={Flag} message={t('history-empty')} /></Screen>;
    }

    return (
        <Screen title={t('history')} action={<Button variant="plain" title={t('clear')} onPress={handleClear} />}>
            <Body>
                <Hint>{t('history-hint')}</Hint>
                <FlashList data={records} keyExtractor={({ id }) => id} renderItem={renderRow} />
            </Body>
        </Screen>
    );
}
