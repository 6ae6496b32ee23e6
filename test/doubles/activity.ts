import { NativeModules } from 'react-native';

const initial = () => ({
    keepScreenOn: false,
    statusBar: { hidden: false, style: 'default' },
    navigationBar: { hidden: false, style: 'default' },
});

/** The window that keep-awake, StatusBar and the navigation bar library act on. */
export const activity = initial();

/** Android makes a new Activity, as it does when the font size changes. JavaScript lives on. */
export function recreateActivity() {
    Object.assign(activity, initial());
}

const barModule = (bar: 'statusBar' | 'navigationBar') => ({
    getConstants: () => ({ HEIGHT: 24 }),
    setHidden: (hidden: boolean) => Object.assign(activity[bar], { hidden }),
    setStyle: (style: string) => Object.assign(activity[bar], { style }),
});

NativeModules.StatusBarManager = barModule('statusBar');
NativeModules.RNNavigationBar = barModule('navigationBar');
NativeModules.ReactNativeKCKeepAwake = {
    activate: () => Object.assign(activity, { keepScreenOn: true }),
    deactivate: () => Object.assign(activity, { keepScreenOn: false }),
};

beforeEach(recreateActivity);
