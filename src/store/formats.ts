import { ALARMS_FORMAT } from './alarms/types';
import { BOAT_FORMAT } from './boat/types';
import { CHANNELS_FORMAT } from './channels';
import { ENTITLEMENT_FORMAT } from './entitlement';
import { HISTORY_FORMAT } from './history/types';
import { MOB_FORMAT } from './mob/types';
import { PAGES_FORMAT } from './pages/types';
import type { SavedPart } from './persistence/faults';
import type { SliceFormat } from './persistence/format';
import { SETTINGS_FORMAT } from './settings/types';
import { START_FORMAT } from './start/types';
import type { AppState } from './types';

/** The stored format of every persisted slice. */
const SLICE_FORMATS: { [Name in SavedPart]: SliceFormat<AppState[Name]> } = {
    settings: SETTINGS_FORMAT,
    pages: PAGES_FORMAT,
    boat: BOAT_FORMAT,
    start: START_FORMAT,
    alarms: ALARMS_FORMAT,
    channels: CHANNELS_FORMAT,
    history: HISTORY_FORMAT,
    mob: MOB_FORMAT,
    entitlement: ENTITLEMENT_FORMAT,
};

export default SLICE_FORMATS;
