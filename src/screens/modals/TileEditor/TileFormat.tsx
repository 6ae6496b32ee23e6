import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getChannel, isUserChannel } from '@/channels/catalogue';
import { takesDecimals } from '@/channels/format';
import { TWD } from '@/channels/ids';
import { unitLabel } from '@/channels/units';
import Field from '@/components/Field';
import { numberRule, textRule } from '@/components/Field/rules';
import { useFeatureGuard, useHasFeature } from '@/components/guards';
import { Columns, Fill, Stack, Wide } from '@/components/Layout';
import { List } from '@/components/ListRow';
import Segmented from '@/components/Segmented';
import SwitchRow from '@/components/SwitchRow';
import useRuntime from '@/hooks/useRuntime';
import { takesDamping } from '@/instruments/figure';
import { getComparisonInputs } from '@/instruments/figure/comparison';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { MAX_UNIT_LENGTH, noteChannels } from '@/store/channels';
import { selectChannel } from '@/store/channels/selectors';
import { changeTile } from '@/store/pages';
import { DAMPING_LIMITS, DECIMAL_CHOICES, type Tile, type TileOptions } from '@/store/pages/types';
import { selectUnits } from '@/store/settings/selectors';
import EmptyChannelNotice from './EmptyChannelNotice';

interface Props {
    tile: Tile;
    channelId: number;
    onFocus(): void;
}

const Body = styled(Stack)`
    padding: 10px 16px 16px;
`;

/** How a tile shows its channel. Each option appears only where it applies. */
export default function TileFormat({ tile, channelId, onFocus }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const requireFeature = useFeatureGuard();
    const canCompare = useHasFeature('comparisons');
    const channel = useAppSelector((state) => selectChannel(state, channelId));
    const known = useAppSelector((state) => state.channels.entities[channelId]);
    const unit = unitLabel(channel, useAppSelector(selectUnits), useRuntime().instruments.readings.get(channelId)?.north);
    const standard = getChannel(channelId);

    const change = (changes: Partial<TileOptions>): void => {
        dispatch(changeTile({ id: tile.id, channelId, changes }));
    };

    // A user channel is renamed wherever it appears. Any other keeps its name, and only this tile is relabelled.
    const naming = isUserChannel(channelId)
        ? { label: t('name'), value: known?.name ?? '', onCommit: (name: string) => dispatch(noteChannels([{ id: channelId, name }])) }
        : { label: t('label'), value: tile.labelOverride ?? '', onCommit: (name: string) => change({ labelOverride: name || null }) };

    return (
        <Body $gap={12}>
            <EmptyChannelNotice channelId={channelId} />
            <Columns>
                <Wide><Field {...naming} rule={textRule()} placeholder={known?.sentName || standard.label} onFocus={onFocus} /></Wide>
                {(unit !== '' || channel.kind === 'plain') && (
                    <Fill>
                        <Field
                            label={t('unit')}
                            value={unit}
                            readOnly={standard.unit !== ''}
                            autoCapitalize="none"
                            rule={textRule({ max: MAX_UNIT_LENGTH })}
                            onFocus={onFocus}
                            onCommit={(own) => dispatch(noteChannels([{ id: channelId, unit: own }]))}
                        />
                    </Fill>
                )}
                {takesDamping(channel) && (
                    <Fill>
                        <Field
                            label={t('damping')}
                            value={tile.dampingSec || ''}
                            placeholder={t('off')}
                            rule={numberRule(DAMPING_LIMITS)}
                            onFocus={onFocus}
                            onCommit={(dampingSec) => change({ dampingSec })}
                        />
                    </Fill>
                )}
            </Columns>
            {takesDecimals(channel) && (
                <Segmented<number>
                    label={t('decimals')}
                    choices={DECIMAL_CHOICES}
                    value={tile.decimals}
                    onChange={(decimals) => change({ decimals })}
                />
            )}
            {channel.kind === 'windAngle' && (
                <Segmented
                    label={t('angle-format')}
                    choices={[false, true]}
                    value={tile.sided}
                    describe={(sided) => t(sided ? 'angle-sided' : 'angle-circle')}
                    onChange={(sided) => change({ sided })}
                />
            )}
            {getComparisonInputs(channelId).length > 0 && (
                <List>
                    <SwitchRow
                        title={t(channelId === TWD ? 'compare-shift' : 'compare-target')}
                        value={tile.compared}
                        isLocked={!canCompare}
                        onChange={(compared) => requireFeature('comparisons', () => change({ compared }))}
                    />
                </List>
            )}
        </Body>
    );
}
