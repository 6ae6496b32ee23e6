// The browser's entry point: the real app, on stand-ins for the phone.
import { createNavigationContainerRef } from '@react-navigation/native';
import { AppRegistry } from 'react-native';
import App from '@/App';
import BackgroundWatch from '@/background';
import createRuntime from '@/runtime';
import type { Routes } from '@/screens/types';
import type { Services } from '@/services';
import adaptBrowser from './adaptBrowser';
import { asStored, createSimulatedBoat, HISTORY_INTERVALS_MS, SCENE_NAMES, SCENES, SUBSCRIBED } from './scenes';
import BridgeSocket from './services/BridgeSocket';
import { account, createStorage, createSystem, files, haptics, screen } from './services/browser';
import clock from './services/clock';
import createSound from './services/createSound';
import FakeBackground, { BACKGROUND_MODES } from './services/FakeBackground';
import LocalEntitlement, { BILLING_MODES } from './services/LocalEntitlement';
import withHistory from './services/withHistory';

/** Defined by the dev server. */
declare const HAS_SIMULATED_BOAT: boolean;

function readSwitch<Choice extends string>(name: string, choices: readonly Choice[]): Choice | undefined {
    const value = new URLSearchParams(location.search).get(name)?.trim().toLowerCase();
    const choice = choices.find((one) => one === value);
    if (value && !choice) console.warn(`?${name}= takes ${choices.join(', ')}`);
    return choice;
}

const scene = readSwitch('scene', SCENE_NAMES);
const hasWifi = readSwitch('wifi', ['on', 'off']) !== 'off';
const socket = new BridgeSocket();
const historyIntervalMs = scene && HISTORY_INTERVALS_MS[scene];
const background = new FakeBackground();
background.mode = readSwitch('background', BACKGROUND_MODES) ?? 'allowed';
background.notification.subscribe(() => {
    document.documentElement.dataset.notification = background.notification.get()?.text ?? '';
});
const presetState = {
    ...(HAS_SIMULATED_BOAT && { boat: createSimulatedBoat() }),
    ...(scene && { ...SUBSCRIBED, ...SCENES[scene]() }),
};

const services: Services = {
    socket: historyIntervalMs ? withHistory(socket, historyIntervalMs) : socket,
    tcp: socket,
    wifi: { isConnected: async () => hasWifi, getGatewayAddress: async () => '127.0.0.1' },
    entitlement: new LocalEntitlement(
        scene ? { expiresAt: null } : account,
        readSwitch('billing', BILLING_MODES) ?? (scene && 'subscribed'),
    ),
    storage: createStorage(scene ? `${scene}/` : '', asStored(presetState)),
    files,
    clock,
    screen,
    haptics,
    sound: createSound(readSwitch('volume', ['on', 'off']) === 'off' ? 0 : 1),
    background,
    system: createSystem(),
};

adaptBrowser();

// On Android, React Navigation handles Back by itself.
const navigationRef = createNavigationContainerRef<Routes>();
services.system.onBack(() => {
    const canGoBack = navigationRef.canGoBack();
    if (canGoBack) navigationRef.goBack();
    return canGoBack;
});

const runtime = createRuntime(services);
new BackgroundWatch(runtime).start();

AppRegistry.registerComponent('Luffline', () => () => <App runtime={runtime} navigationRef={navigationRef} />);
AppRegistry.runApplication('Luffline', { rootTag: document.getElementById('root') });
