import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import Button from '@/components/Button';
import { useFeatureGuard, useHasFeature } from '@/components/guards';
import Sheet from '@/components/Sheet';
import { hideToast } from '@/components/Toasts';
import useUndo from '@/components/useUndo';
import useBack from '@/hooks/useBack';
import useHoldPageTurns from '@/hooks/useHoldPageTurns';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectTileOwnerId } from '@/store/entitlement/selectors';
import { clearTile, moveTile, setTile } from '@/store/pages';
import { selectTile } from '@/store/pages/selectors';
import type { Tile } from '@/store/pages/types';
import type { Routes } from '../../types';
import TileForm from './TileForm';
import TilePlacement from './TilePlacement';

type Props = NativeStackScreenProps<Routes, 'TileEditor'>;

export default function TileEditor({ route, navigation }: Props): ReactElement {
    const { slot } = route.params;
    const pageId = useAppSelector((state) => selectTileOwnerId(state, route.params.pageId));
    const dispatch = useAppDispatch();
    const offerUndo = useUndo();
    const requireFeature = useFeatureGuard();
    const canArrange = useHasFeature('tileLayout');
    const tile = useAppSelector((state) => selectTile(state, pageId, slot));
    const [isArranging, setArranging] = useState(false);
    useHoldPageTurns();

    const handleBack = (): void => setArranging(false);
    useBack(isArranging, handleBack);

    const handleMove = ({ id }: Tile, newSlot: number): void => {
        // An earlier Undo would overwrite the tile that takes this slot.
        hideToast();
        dispatch(moveTile({ id, slot: newSlot }));
        navigation.setParams({ slot: newSlot });
    };

    const handleClear = (clearedTile: Tile): void => {
        dispatch(clearTile(clearedTile.id));
        offerUndo(t('undo-tile-cleared'), setTile(clearedTile));
    };

    if (isArranging) {
        return (
            <Sheet title={t('tile-placement')} maxWidth={860} onBack={handleBack}>
                {tile && <TilePlacement tile={tile} onMove={(newSlot) => handleMove(tile, newSlot)} />}
            </Sheet>
        );
    }

    const actions = tile && (
        <>
            <Button
                variant="plain"
                icon={canArrange ? undefined : Lock}
                title={t('tile-arrange')}
                onPress={() => requireFeature('tileLayout', () => setArranging(true))}
            />
            <Button variant="plain" title={t('clear')} onPress={() => handleClear(tile)} />
        </>
    );
    return (
        <Sheet title={t('tile')} maxWidth={860} action={actions}>
            <TileForm pageId={pageId} slot={slot} tile={tile} />
        </Sheet>
    );
}
