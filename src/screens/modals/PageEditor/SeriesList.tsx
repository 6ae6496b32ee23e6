import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import Button from '@/components/Button';
import { Fill } from '@/components/Layout';
import SortableList from '@/components/SortableList';
import { Caption, Label, TIGHT_FONT_SCALE } from '@/components/Typography';
import useUndo from '@/components/useUndo';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectChannel } from '@/store/channels/selectors';
import { setSeries } from '@/store/pages';
import { selectGraphedChannels } from '@/store/pages/selectors';
import { MAX_SERIES } from '@/store/pages/types';
import moveItem from '@/utility/moveItem';

/** The channels of a graph page. */
export default function SeriesList({ pageId, onAdd }: { pageId: string; onAdd(): void }): ReactElement {
    const dispatch = useAppDispatch();
    const offerUndo = useUndo();
    const ids = useAppSelector((state) => selectGraphedChannels(state, pageId));
    const channels = useAppSelector((state) => ids.map((id) => selectChannel(state, id)), shallowEqual);

    const change = (channelIds: number[]): void => {
        dispatch(setSeries({ pageId, channelIds }));
    };

    const handleRemove = (channelId: number, name: string): void => {
        change(ids.filter((id) => id !== channelId));
        offerUndo(t('undo-removed', { name }), setSeries({ pageId, channelIds: ids }));
    };

    const items = channels.map(({ id, label, name }) => ({
        key: String(id),
        name: label,
        content: (
            <>
                <Fill>
                    <Label numberOfLines={1} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>{label}</Label>
                    <Caption numberOfLines={1} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>{name}</Caption>
                </Fill>
                <Button
                    variant="plain"
                    tone="secondary"
                    icon={X}
                    aria-label={t('remove', { name: label })}
                    onPress={() => handleRemove(id, label)}
                />
            </>
        ),
    }));

    return (
        <View>
            <Caption>{t('graph-channels', { max: MAX_SERIES })}</Caption>
            <SortableList items={items} onMove={(from, to) => change(moveItem(ids, from, to))} />
            {ids.length < MAX_SERIES && <Button icon={Plus} title={t('add-channel')} onPress={onAdd} />}
        </View>
    );
}
