import type { AlarmRule } from '@/alarms/types';
import type { Feature } from '@/store/entitlement/features';

export type Routes = {
    Display: undefined;
    Commands: undefined;
    History: undefined;
    Settings: undefined;
    /** `showsTarget` puts the command target first. */
    Connection: { showsTarget: boolean } | undefined;
    FindBoat: undefined;
    Sources: undefined;
    SetupGuide: undefined;
    Boat: undefined;
    Polar: undefined;
    ImportPolar: undefined;
    Targets: undefined;
    StartSettings: undefined;
    Alarms: undefined;
    AlarmChannel: undefined;
    AlarmEditor: { rule: AlarmRule };
    Palette: undefined;
    Units: undefined;
    Pinning: undefined;
    ShareLayout: undefined;
    Subscription: undefined;
    About: undefined;
    Privacy: undefined;
    TileEditor: { pageId: string; slot: number };
    StartTimer: undefined;
    PageEditor: undefined;
    PagePicker: undefined;
    Upgrade: { feature: Feature };
};

/** The routes that leave the screen under them in sight. */
export const MODAL_ROUTES: readonly string[] = [
    'TileEditor', 'PageEditor', 'PagePicker', 'StartTimer', 'Upgrade',
] satisfies (keyof Routes)[];

declare global {
    namespace ReactNavigation {
        interface RootParamList extends Routes {}
    }
}
