import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import styled from 'styled-components/native';
import type { Channel } from '@/channels/types';
import Input from '@/components/Input';
import { Fill } from '@/components/Layout';
import { Caption } from '@/components/Typography';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppSelector, useAppStore } from '@/store';
import { selectEveryChannel, selectKnownChannels } from '@/store/channels/selectors';
import { selectIsChannelOpen } from '@/store/entitlement/selectors';
import ChannelRow from './ChannelRow';
import createSearch from './search';

interface Props {
    chosenIds: readonly (number | null)[];
    onPick(channelId: number): void;
    onFocus?(): void;
}

const Body = styled(Fill)`
    padding: 0 16px;
    gap: 8px;
`;

const Footnote = styled(Caption)`
    padding: 12px;
`;

/** The channels that have been heard, with their live values, and a search through all the rest. */
export default function ChannelPicker({ chosenIds, onPick, onFocus }: Props): ReactElement {
    const store = useAppStore();
    const { readings } = useRuntime().instruments;
    const channels = useAppSelector(selectEveryChannel);
    const known = useAppSelector(selectKnownChannels);
    const list = useRef<FlashListRef<Channel>>(null);
    const [chosenAtFirst] = useState(chosenIds);
    const [typed, setTyped] = useState('');
    const query = useDeferredValue(typed.trim());

    const search = useMemo(() => createSearch(channels), [channels]);
    const found = useMemo(() => {
        const matches = search(
            query,
            new Set([...known.filter(({ heard }) => heard).map(({ id }) => id), ...readings.getChannelIds()]),
        );
        if (query !== '') return matches;
        const open = matches.filter(({ id }) => selectIsChannelOpen(store.getState(), id));
        return [...new Set([...channels.filter(({ id }) => chosenAtFirst.includes(id)), ...open, ...matches])];
    }, [search, query, known, readings, channels, chosenAtFirst, store]);

    useEffect(() => {
        list.current?.scrollToOffset({ offset: 0, animated: false });
    }, [query]);

    return (
        <Body>
            <Input
                icon={Search}
                aria-label={t('channel-search')}
                placeholder={t('channel-search')}
                autoCapitalize="none"
                enterKeyHint="search"
                value={typed}
                onChangeText={setTyped}
                onFocus={onFocus}
            />
            <FlashList
                ref={list}
                data={found}
                keyExtractor={({ id }) => String(id)}
                renderItem={({ item }) => <ChannelRow channel={item} isChosen={chosenIds.includes(item.id)} onPick={onPick} />}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                ListEmptyComponent={<Footnote>{t('channel-none')}</Footnote>}
                ListFooterComponent={query === '' ? <Footnote>{t('channel-more')}</Footnote> : null}
            />
        </Body>
    );
}
