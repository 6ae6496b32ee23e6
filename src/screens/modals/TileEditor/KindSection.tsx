import type { ReactElement } from 'react';
import { getChannel } from '@/channels/catalogue';
import { TWD } from '@/channels/ids';
import Field from '@/components/Field';
import { numberRule } from '@/components/Field/rules';
import { useFeatureGuard, useHasFeature } from '@/components/guards';
import { List } from '@/components/ListRow';
import Segmented from '@/components/Segmented';
import SwitchRow from '@/components/SwitchRow';
import { Caption } from '@/components/Typography';
import { takesDamping } from '@/instruments/figure';
import { t } from '@/localisation';
import { DAMPING_LIMITS } from '@/store/pages/options';
import { TARGET_CHANNELS, type TileChanges, type TileOptions } from '@/store/pages/tiles';
import GraphFields from '../GraphFields';
import ChannelFields from './ChannelFields';

interface Props {
    tile: TileOptions;
    onChange(changes: TileChanges): void;
    onChannel(channelId: number): void;
    onFocus(): void;
}

/** The options of a tile's kind. Each appears only where it applies. */
export default function KindSection({ tile, onChannel, ...handlers }: Props): ReactElement {
    const { onChange, onFocus } = handlers;
    const requireFeature = useFeatureGuard();
    const canCompare = useHasFeature('comparisons');

    const dampingField = 'dampingSec' in tile && (
        <Field
            label={t('damping')}
            value={tile.dampingSec || ''}
            placeholder={t('off')}
            rule={numberRule(DAMPING_LIMITS)}
            onFocus={onFocus}
            onCommit={(dampingSec) => onChange({ dampingSec })}
        />
    );
    const handleCompared = (compared: boolean): void => {
        requireFeature('comparisons', () => onChange({ compared }));
    };

    switch (tile.kind) {
        case 'number':
            return (
                <>
                    <ChannelFields tile={tile} {...handlers}>
                        {takesDamping(getChannel(tile.channelId)) && dampingField}
                    </ChannelFields>
                    {tile.channelId === TWD && (
                        <List>
                            <SwitchRow
                                title={t('compare-shift')}
                                value={tile.compared}
                                isLocked={!canCompare}
                                onChange={handleCompared}
                            />
                        </List>
                    )}
                </>
            );
        case 'target':
            return (
                <>
                    <Caption>{t('kind-target-detail')}</Caption>
                    <Segmented
                        label={t('channel')}
                        choices={TARGET_CHANNELS}
                        value={tile.channelId}
                        describe={(channelId) => getChannel(channelId).label}
                        onChange={onChannel}
                    />
                    <ChannelFields tile={tile} {...handlers}>{dampingField}</ChannelFields>
                </>
            );
        case 'graph':
            return (
                <>
                    <GraphFields options={tile} onChange={onChange} onFocus={onFocus} />
                    <ChannelFields tile={tile} {...handlers} />
                </>
            );
        case 'dial':
        case 'shift':
            return <><Caption>{t(`kind-${tile.kind}-detail`)}</Caption>{dampingField}</>;
    }
}
