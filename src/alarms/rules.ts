import { nanoid } from '@reduxjs/toolkit';
import { type Bounds, getBounds } from '@/channels/bounds';
import { getChannel } from '@/channels/catalogue';
import * as id from '@/channels/ids';
import type { Channel, ChannelKind } from '@/channels/types';
import type { AlarmRule } from './types';

export const READY_MADE_RULES = [
    { id: 'shallow', kind: 'low', channelId: id.DEPTH, limit: 3, margin: 0.5, holdSec: 2, isArmed: false },
    { id: 'strongWind', kind: 'high', channelId: id.TWS, limit: 25, margin: 3, holdSec: 5, isArmed: false },
    { id: 'windShift', kind: 'windShift', channelId: id.TWD, limit: 20, margin: 5, holdSec: 10, isArmed: false },
    { id: 'pressureFall', kind: 'pressureFall', channelId: id.BARO, limit: 3, margin: 0.5, holdSec: 90, isArmed: false },
    { id: 'dataLost', kind: 'dataLost', channelId: null, limit: 10, margin: 0, holdSec: 0, isArmed: false },
] as const satisfies readonly AlarmRule[];

const DEFAULT_HOLD_SEC = 3;
const MAX_LIMIT = 10_000_000;

/** In each kind's base unit. */
const DEFAULT_MARGINS: Partial<Record<ChannelKind, number>> = {
    speed: 0.5, bearing: 5, windAngle: 5, angle: 3, range: 92.6, length: 2, depth: 0.5, duration: 10, lat: 0.001, lon: 0.001,
};

/** Their sign changes with the tack. */
const SIDED_IDS = [id.HEEL, id.LEEWAY, id.RUDDER, id.XTE];

export function canHaveAlarm({ kind }: Channel): boolean {
    return kind !== 'text' && kind !== 'date';
}

/** Whether a limit applies to the magnitude, to port and starboard alike. */
export function isSymmetric(channel: Channel): boolean {
    return channel.kind === 'windAngle' || SIDED_IDS.includes(channel.id);
}

export function getReadyMadeId(rule: AlarmRule): typeof READY_MADE_RULES[number]['id'] | undefined {
    return READY_MADE_RULES.find((readyMade) => readyMade.id === rule.id)?.id;
}

/** A new rule, whose limit the user has yet to set. */
export function createRule({ id: channelId, kind, decimals }: Channel): AlarmRule {
    const displayStep = 10 ** -decimals;
    return {
        id: nanoid(10),
        kind: kind === 'depth' ? 'low' : 'high',
        channelId,
        limit: 0,
        margin: DEFAULT_MARGINS[kind] ?? 2 * displayStep,
        holdSec: DEFAULT_HOLD_SEC,
        isArmed: false,
    };
}

/** The limits that the rule's value can reach, in its base unit. */
export function getLimitRange({ kind, channelId }: AlarmRule): Bounds {
    if (channelId === null) return [5, 600];
    if (kind === 'windShift') return [5, 170];
    if (kind === 'pressureFall') return [1, 30];

    const channel = getChannel(channelId);
    if (channel.kind === 'bearing') return [0, 360];
    if (channel.kind === 'windAngle') return [0, 180];
    const [min, max] = getBounds(channelId) ?? [-MAX_LIMIT, MAX_LIMIT];
    return [isSymmetric(channel) || channel.kind === 'depth' ? 0 : min, max];
}
