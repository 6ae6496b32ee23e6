// The browser's entry point: the real app, on stand-ins for the phone.
import { AppRegistry, TextInput } from 'react-native';
import App from '@/App';
import createRuntime from '@/runtime';
import type { Services } from '@/services';
import { asStored, createSimulatedBoat, SCENE_NAMES, SCENES, SUBSCRIBED, withFullHistory } from './scenes';
import BridgeSocket from './services/BridgeSocket';
import { account, createStorage, createSystem, files, haptics, screen } from './services/browser';
import clock from './services/clock';
import LocalEntitlement, { BILLING_MODES } from './services/LocalEntitlement';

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
const presetState = {
    ...(HAS_SIMULATED_BOAT && { boat: createSimulatedBoat() }),
    ...(scene && { ...SUBSCRIBED, ...SCENES[scene]() }),
};

const services: Services = {
    socket: scene === 'graphs' || scene === 'tactician' ? withFullHistory(socket) : socket,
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
    system: createSystem(),
};

// The bottom sheet asks for this by a name that react-native-web does not have.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

const runtime = createRuntime(services);

AppRegistry.registerComponent('Luffline', () => () => <App runtime={runtime} />);
AppRegistry.runApplication('Luffline', { rootTag: document.getElementById('root') });
