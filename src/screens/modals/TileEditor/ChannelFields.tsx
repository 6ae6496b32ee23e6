import type { PropsWithChildren, ReactElement } from 'react';
import { getChannel, isUserChannel } from '@/channels/catalogue';
import { takesDecimals } from '@/channels/format';
import { unitLabel } from '@/channels/units';
import Field from '@/components/Field';
import { textRule } from '@/components/Field/rules';
import { Columns, Fill, Wide } from '@/components/Layout';
import Segmented from '@/components/Segmented';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { MAX_UNIT_LENGTH, noteChannels } from '@/store/channels';
import { selectChannel } from '@/store/channels/selectors';
import { DECIMAL_CHOICES } from '@/store/pages/options';
import type { ChannelTile, TileChanges } from '@/store/pages/tiles';
import { selectUnits } from '@/store/settings/selectors';
import AngleFormatField from '../AngleFormatField';
import EmptyChannelNotice from './EmptyChannelNotice';

interface Props {
    tile: ChannelTile;
    onChange(changes: TileChanges): void;
    onFocus(): void;
}

/** The label, unit and format of a tile's channel. `children` joins the first row. */
export default function ChannelFields(props: PropsWithChildren<Props>): ReactElement {
    const { tile, onChange, onFocus, children } = props;
    const { channelId } = tile;
    const dispatch = useAppDispatch();
    const channel = useAppSelector((state) => selectChannel(state, channelId));
    const known = useAppSelector((state) => state.channels.entities[channelId]);
    const north = useRuntime().instruments.readings.get(channelId)?.north;
    const unit = unitLabel(channel, useAppSelector(selectUnits), north);
    const standard = getChannel(channelId);

    // A user channel is renamed wherever it appears. Any other is relabelled on this tile only.
    const naming = isUserChannel(channelId)
        ? {
            label: t('name'),
            value: known?.name ?? '',
            onCommit: (name: string) => dispatch(noteChannels([{ id: channelId, name }])),
        }
        : {
            label: t('label'),
            value: tile.labelOverride ?? '',
            onCommit: (label: string) => onChange({ labelOverride: label || null }),
        };
    const placeholder = known?.sentName || standard.label;

    return (
        <>
            <EmptyChannelNotice channelId={channelId} />
            <Columns>
                <Wide>
                    <Field {...naming} rule={textRule()} placeholder={placeholder} onFocus={onFocus} />
                </Wide>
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
                {children && <Fill>{children}</Fill>}
            </Columns>
            {takesDecimals(channel) && (
                <Segmented<number>
                    label={t('decimals')}
                    choices={DECIMAL_CHOICES}
                    value={tile.decimals}
                    onChange={(decimals) => onChange({ decimals })}
                />
            )}
            {channel.kind === 'windAngle' && <AngleFormatField sided={tile.sided} onChange={onChange} />}
        </>
    );
}
