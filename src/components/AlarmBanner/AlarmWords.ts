import { getReadyMadeId } from '@/alarms/rules';
import type { AlarmRule, RaisedAlarm } from '@/alarms/types';
import { formatDuration, formatValue } from '@/channels/format';
import type { Channel, UnitChoices } from '@/channels/types';
import { unitLabel } from '@/channels/units';
import { t } from '@/localisation';
import { selectChannel } from '@/store/channels/selectors';
import { selectUnits } from '@/store/settings/selectors';
import type { AppState } from '@/store/types';

/** A rule's texts, with this boat's channel names and the user's units. */
export default class AlarmWords {
    readonly name: string;
    readonly channel: Channel | null;

    private readonly rule: AlarmRule;
    private readonly units: UnitChoices;

    constructor(state: AppState, rule: AlarmRule) {
        const readyMadeId = getReadyMadeId(rule);
        this.rule = rule;
        this.units = selectUnits(state);
        this.channel = rule.channelId === null ? null : selectChannel(state, rule.channelId);
        this.name = readyMadeId ? t(`alarm-${readyMadeId}`) : this.channel?.label ?? '';
    }

    /** The unit in which a limit is typed. */
    getUnit(): string {
        if (!this.channel || this.channel.kind === 'duration') return t('unit-seconds');
        const isInDegrees = this.rule.kind === 'windShift' || ['lat', 'lon'].includes(this.channel.kind);
        return isInDegrees ? '°' : unitLabel(this.channel, this.units, this.rule.north);
    }

    describeValue(value: number): string {
        if (this.channel?.kind === 'duration') return formatDuration(value);
        if (this.channel?.kind === 'lat' || this.channel?.kind === 'lon') return this.formatNumber(value);

        const unit = this.getUnit();
        const separator = /^(°[MT]?|%|)$/.test(unit) ? '' : ' ';
        return this.formatNumber(value) + separator + unit;
    }

    describeLimit(): string {
        const { kind, limit } = this.rule;
        const isBearingLimit = this.channel?.kind === 'bearing' && (kind === 'low' || kind === 'high');
        return t(isBearingLimit ? `limit-bearing-${kind}` : `limit-${kind}`, { limit: this.describeValue(limit) });
    }

    describeAlarm({ cause, value }: Pick<RaisedAlarm, 'cause' | 'value'>): string {
        const { name, rule, channel } = this;
        if (cause === 'timeout') return t('raised-timeout', { name, channel: channel?.label ?? '' });

        const values = { name, value: this.describeValue(value), limit: this.describeLimit() };
        return t(rule.kind === 'low' || rule.kind === 'high' ? 'raised-limit' : `raised-${rule.kind}`, values);
    }

    private formatNumber(value: number): string {
        if (!this.channel || this.rule.kind === 'windShift') return String(Math.round(value));
        return formatValue(this.channel, value, this.units);
    }
}
