import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { TWD } from '@/channels/ids';
import { color } from '@/components/Colors';
import { Fill } from '@/components/Layout';
import { Content } from '@/components/Screen';
import useUndo from '@/components/useUndo';
import useSize from '@/hooks/useSize';
import { t } from '@/localisation';
import { useAppDispatch } from '@/store';
import { assignChannel, changeTile, setTile } from '@/store/pages';
import { changeKind, getChannelId, newTile, type TileKind } from '@/store/pages/tiles';
import type { Tile } from '@/store/pages/types';
import ChannelPicker from '../ChannelPicker';
import AlarmRows from './AlarmRows';
import KindPicker from './KindPicker';
import KindSection from './KindSection';

interface Props {
    pageId: string;
    slot: number;
    tile: Tile | undefined;
}

/** With the keyboard up on a phone, there is only room for the pane that is being typed in. */
const SINGLE_PANE_HEIGHT = 440;
const SIDE_BY_SIDE_WIDTH = 600;

const Panes = styled(Fill)<{ $isWide: boolean }>`
    flex-direction: ${({ $isWide }) => ($isWide ? 'row' : 'column')};
`;

const Pane = styled(Fill)<{ $isHidden: boolean }>`
    display: ${({ $isHidden }) => ($isHidden ? 'none' : 'flex')};
`;

const LowerPane = styled(Pane)<{ $isAlone: boolean }>`
    flex: 0 1 auto;
    max-height: ${({ $isAlone }) => ($isAlone ? 100 : 50)}%;
    border-top-width: 1px;
    border-color: ${color('hairline')};
`;

/** What a tile shows: its kind, its channel and their options. */
export default function TileForm({ pageId, slot, tile }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const offerUndo = useUndo();
    const [size, handleLayout] = useSize();
    const [focusedPane, setFocusedPane] = useState<'picker' | 'options' | null>(null);
    const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
    const isShort = size !== null && size.height < SINGLE_PANE_HEIGHT;
    const onlyPane = isShort && !isWide && tile ? focusedPane : null;
    const kind = tile?.kind ?? 'number';
    const channelId = tile ? getChannelId(tile) : null;
    const hasPicker = kind === 'number' || kind === 'graph';

    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidHide', () => setFocusedPane(null));
        return () => subscription.remove();
    }, []);

    const handleChannel = useCallback((pickedId: number) => {
        dispatch(assignChannel({ pageId, slot, channelId: pickedId }));
        if (tile && pickedId !== channelId) offerUndo(t('undo-tile-replaced'), setTile(tile));
        setFocusedPane(null);
        Keyboard.dismiss();
    }, [dispatch, offerUndo, pageId, slot, tile, channelId]);

    const handleKind = (newKind: TileKind): void => {
        dispatch(setTile({ ...changeKind(tile ?? newTile(slot, TWD), newKind), pageId }));
        if (tile) offerUndo(t('undo-tile-replaced'), setTile(tile));
    };

    const options = tile && (
        <ScrollView key={`${kind}-${channelId}`} keyboardShouldPersistTaps="handled">
            <Content>
                <KindSection
                    tile={tile}
                    onChange={(changes) => dispatch(changeTile({ id: tile.id, channelId, changes }))}
                    onChannel={handleChannel}
                    onFocus={() => setFocusedPane('options')}
                />
                {channelId !== null && <AlarmRows channelId={channelId} />}
            </Content>
        </ScrollView>
    );
    const isStacked = hasPicker && !isWide;

    return (
        <Fill onLayout={handleLayout}>
            {onlyPane === null && <KindPicker value={kind} onChange={handleKind} />}
            <Panes $isWide={isWide}>
                {hasPicker && (
                    <Pane $isHidden={onlyPane === 'options'}>
                        <ChannelPicker
                            chosenIds={[channelId]}
                            onPick={handleChannel}
                            onFocus={() => setFocusedPane('picker')}
                        />
                    </Pane>
                )}
                {options && !isStacked && <Fill>{options}</Fill>}
                {options && isStacked && (
                    <LowerPane $isHidden={onlyPane === 'picker'} $isAlone={onlyPane === 'options'}>
                        {options}
                    </LowerPane>
                )}
            </Panes>
        </Fill>
    );
}
