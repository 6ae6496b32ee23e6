import { createSelector } from '@reduxjs/toolkit';
import { rulesAdapter } from '.';
import { selectHasFeature } from '../entitlement/selectors';
import type { AppState } from '../types';

export const {
    selectAll: selectAlarmRules,
    selectById: selectAlarmRule,
} = rulesAdapter.getSelectors((state: AppState) => state.alarms.rules);

export const selectArmedRules = createSelector(
    [selectAlarmRules, (state: AppState) => selectHasFeature(state, 'alarms')],
    (rules, hasAlarms) => rules.filter(({ isArmed }) => isArmed && hasAlarms),
);
