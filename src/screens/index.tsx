import {
    DarkTheme, NavigationContainer, type NavigationContainerRef, type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type Ref, useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import ErrorBoundary from '@/components/ErrorBoundary';
import useRuntime from '@/hooks/useRuntime';
import type { Runtime } from '@/runtime';
import Commands from './Commands';
import History from './Commands/stacks/History';
import Display from './Display';
import PageEditor from './modals/PageEditor';
import PagePicker from './modals/PagePicker';
import TileEditor from './modals/TileEditor';
import Upgrade from './modals/Upgrade';
import ScreenError from './ScreenError';
import Settings from './Settings';
import About from './Settings/stacks/About';
import Alarms from './Settings/stacks/Alarms';
import AlarmChannel from './Settings/stacks/Alarms/AlarmChannel';
import AlarmEditor from './Settings/stacks/Alarms/AlarmEditor';
import Boat from './Settings/stacks/Boat';
import ImportPolar from './Settings/stacks/Boat/ImportPolar';
import Polar from './Settings/stacks/Boat/Polar';
import Targets from './Settings/stacks/Boat/Targets';
import Connection from './Settings/stacks/Connection';
import FindBoat from './Settings/stacks/FindBoat';
import Palette from './Settings/stacks/Palette';
import Pinning from './Settings/stacks/Pinning';
import Privacy from './Settings/stacks/Privacy';
import SetupGuide from './Settings/stacks/SetupGuide';
import ShareLayout from './Settings/stacks/ShareLayout';
import Sources from './Settings/stacks/Sources';
import StartSettings from './Settings/stacks/StartSettings';
import Subscription from './Settings/stacks/Subscription';
import Units from './Settings/stacks/Units';
import TimerDialog from './Start/TimerDialog';
import type { Routes } from './types';

export interface ScreensProps {
    navigationRef?: Ref<NavigationContainerRef<Routes>>;
}

const Stack = createNativeStackNavigator<Routes>();

const MODAL_OPTIONS = { presentation: 'transparentModal', animation: 'none' } as const;

/** Outlives the React root, so that a recreated Activity opens on the same screen. */
const navigationStates = new WeakMap<Runtime, NavigationState | undefined>();

/** Display and Commands contain MOB, so they have boundaries around their other parts instead. */
function renderScreenBoundary({ children }: { children: ReactElement }): ReactElement {
    return <ErrorBoundary fallback={<ScreenError />}>{children}</ErrorBoundary>;
}

export default function Screens({ navigationRef }: ScreensProps): ReactElement {
    const runtime = useRuntime();
    const { ground } = useTheme();
    const theme = useMemo(() => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background: ground } }), [ground]);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            initialState={navigationStates.get(runtime)}
            onStateChange={(state) => navigationStates.set(runtime, state)}
        >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Display" component={Display} />
                <Stack.Screen name="Commands" component={Commands} />
                <Stack.Group screenLayout={renderScreenBoundary}>
                    <Stack.Screen name="History" component={History} />
                    <Stack.Screen name="Settings" component={Settings} />
                    <Stack.Screen name="Connection" component={Connection} />
                    <Stack.Screen name="FindBoat" component={FindBoat} />
                    <Stack.Screen name="Sources" component={Sources} />
                    <Stack.Screen name="SetupGuide" component={SetupGuide} />
                    <Stack.Screen name="Boat" component={Boat} />
                    <Stack.Screen name="Polar" component={Polar} />
                    <Stack.Screen name="ImportPolar" component={ImportPolar} />
                    <Stack.Screen name="Targets" component={Targets} />
                    <Stack.Screen name="StartSettings" component={StartSettings} />
                    <Stack.Screen name="Alarms" component={Alarms} />
                    <Stack.Screen name="AlarmChannel" component={AlarmChannel} />
                    <Stack.Screen name="AlarmEditor" component={AlarmEditor} />
                    <Stack.Screen name="Palette" component={Palette} />
                    <Stack.Screen name="Units" component={Units} />
                    <Stack.Screen name="Pinning" component={Pinning} />
                    <Stack.Screen name="ShareLayout" component={ShareLayout} />
                    <Stack.Screen name="Subscription" component={Subscription} />
                    <Stack.Screen name="About" component={About} />
                    <Stack.Screen name="Privacy" component={Privacy} />
                </Stack.Group>
                <Stack.Group screenLayout={renderScreenBoundary} screenOptions={MODAL_OPTIONS}>
                    <Stack.Screen name="TileEditor" component={TileEditor} />
                    <Stack.Screen name="PageEditor" component={PageEditor} />
                    <Stack.Screen name="PagePicker" component={PagePicker} />
                    <Stack.Screen name="StartTimer" component={TimerDialog} />
                    <Stack.Screen name="Upgrade" component={Upgrade} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}
