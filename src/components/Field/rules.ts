import type { InputModeOptions } from 'react-native';
import * as v from 'valibot';
import { t } from '@/localisation';
import { MAX_NAME_LENGTH } from '@/protocols/expedition/messages';
import { boundedNumber, type Limits, wholeNumber } from '@/store/schema';
import { PORT_LIMITS, TargetIpSchema } from '@/store/settings/types';

export interface Rule<Value> {
    inputMode: InputModeOptions;
    /** Hands on every keystroke. Never for numbers: on the way to 70000 lies a valid 7000. */
    isEager?: boolean;
    parse(text: string): { value: Value } | { error: string };
}

/** Where zero is allowed, an empty field means zero. */
export function numberRule(limits: Limits): Rule<number> {
    return {
        inputMode: 'numeric',
        parse(text) {
            const value = /^\d*$/.test(text.trim()) ? Number(text) : NaN;
            return v.is(wholeNumber(limits), value) ? { value } : { error: t('field-range', { ...limits }) };
        },
    };
}

/** Accepts a decimal comma, and the field's own `unit` after the number. */
export function createDecimalRule(limits: Limits, unit: string = ''): Rule<number> {
    return {
        inputMode: 'decimal',
        parse(text) {
            const [, digits, suffix] = /^([+-]?(?:\d+[.,]?\d*|[.,]\d+))\s*(.*)$/.exec(text.trim()) ?? [];
            const typedUnit = suffix?.toLowerCase().replace(/^(kts?|knots)$/, 'kn');
            const hasValidUnit = typedUnit === '' || typedUnit === unit.toLowerCase();
            const value = hasValidUnit ? Number(digits.replace(',', '.')) : NaN;
            return v.is(boundedNumber(limits), value) ? { value } : { error: t('field-decimal', { ...limits }) };
        },
    };
}

export function textRule({ max = MAX_NAME_LENGTH, isRequired = false } = {}): Rule<string> {
    return {
        inputMode: 'text',
        isEager: true,
        parse(text) {
            const value = text.trim().replace(/\s+/g, ' ');
            if (value.length > max) return { error: t('field-length', { max }) };
            return isRequired && value === '' ? { error: t('field-required') } : { value };
        },
    };
}

/** Many keypads offer a comma for the point, and plotters write 192.168.001.020. */
export const addressRule: Rule<string> = {
    inputMode: 'decimal',
    parse(text) {
        const value = text.trim().replace(/\s*[.,]\s*/g, '.').replace(/\b0{1,2}(?=\d)/g, '');
        return v.is(TargetIpSchema, value) ? { value } : { error: t('field-address') };
    },
};

/** An address with an optional port, as manuals write them: 192.168.4.1:1456 or tcp://192.168.4.1. */
export const endpointRule: Rule<{ address: string; port?: number }> = {
    inputMode: 'decimal',
    parse(text) {
        const bareText = text.trim().replace(/^\w+:\/\/|\/$/g, '');
        const [, addressText = bareText, portText] = /^(.*\d)(?:\s*:\s*|\s+)(\d+)$/.exec(bareText) ?? [];
        const address = addressRule.parse(addressText);
        if ('error' in address) return address;
        if (portText === undefined) return { value: { address: address.value } };

        const port = numberRule(PORT_LIMITS).parse(portText);
        if ('error' in port) return { error: t('field-port', { ...PORT_LIMITS }) };
        return { value: { address: address.value, port: port.value } };
    },
};
