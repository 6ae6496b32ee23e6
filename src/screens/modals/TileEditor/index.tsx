import type { RouteProp } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import Button from '@/components/Button';
import { color } from '@/components/Colors';
import { Fill } from '@/components/Layout';
import Sheet from '@/components/Sheet';
import useUndo from '@/components/useUndo';
import useSize from '@/hooks/useSize';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectIsChannelOpen } from '@/store/entitlement/selectors';
import { assignChannel, clearTile, restoreTile } from '@/store/pages';
import { selectTile } from '@/store/pages/selectors';
import type { Routes } from '../../types';
import ChannelPicker from '../ChannelPicker';
import TileFormat from './TileFormat';

/** With the keyboard up on a phone, there is only room for the half that is being typed in. */
const CRAMPED_HEIGHT = 440;

const Halves = styled(Fill)<{ $isWide: boolean }>`
    flex-direction: ${({ $isWide }) => ($isWide ? 'row' : 'column')};
`;

const Half = styled(Fill)<{ $isHidden: boolean }>`
    display: ${({ $isHidden }) => ($isHidden ? 'none' : 'flex')};
`;

const LowerHalf = styled(Half)<{ $isAlone: boolean }>`
    flex: 0 1 auto;
    max-height: ${({ $isAlone }) => ($isAlone ? 100 : 54)}%;
    border-top-width: 1px;
    border-color: ${color('hairline')};
`;

export default function TileEditor({ route }: { route: RouteProp<Routes, 'TileEditor'> }): ReactElement {
    const { pageId, slot } = route.params;
    const dispatch = useAppDispatch();
    const offerUndo = useUndo();
    const tile = useAppSelector((state) => selectTile(state, pageId, slot));
    const channelId = tile?.channelId ?? null;
    const isOpen = useAppSelector((state) => channelId !== null && selectIsChannelOpen(state, channelId));
    const [size, handleLayout] = useSize();
    const [isSearching, setSearching] = useState<boolean | null>(null);
    const isWide = useWindowDimensions().width >= 600;
    const isCramped = !isWide && size !== null && size.height < CRAMPED_HEIGHT;

    const handlePick = useCallback((picked: number) => {
        dispatch(assignChannel({ pageId, slot, channelId: picked }));
        if (tile && tile.channelId !== picked) offerUndo(t('undo-tile-replaced'), restoreTile(tile));
        setSearching(null);
        Keyboard.dismiss();
    }, [dispatch, offerUndo, pageId, slot, tile]);

    const handleClear = (): void => {
        if (!tile) return;
        dispatch(clearTile(tile.id));
        offerUndo(t('undo-tile-cleared'), restoreTile(tile));
    };

    const format = tile && channelId !== null && isOpen && (
        <ScrollView keyboardShouldPersistTaps="handled">
            <TileFormat key={channelId} tile={tile} channelId={channelId} onFocus={() => setSearching(false)} />
        </ScrollView>
    );

    return (
        <Sheet
            title={t('tile')}
            maxWidth={860}
            action={tile && <Button variant="plain" title={t('clear')} onPress={handleClear} />}
        >
            <Halves $isWide={isWide} onLayout={handleLayout}>
                <Half $isHidden={isCramped && isOpen && isSearching === false}>
                    <ChannelPicker chosenIds={[channelId]} onPick={handlePick} onFocus={() => setSearching(true)} />
                </Half>
                {format && isWide && <Fill>{format}</Fill>}
                {format && !isWide && (
                    <LowerHalf $isHidden={isCramped && isSearching === true} $isAlone={isCramped && isSearching === false}>
                        {format}
                    </LowerHalf>
                )}
            </Halves>
        </Sheet>
    );
}
