import { DeviceEventEmitter, Linking, NativeModules } from 'react-native';
import { readFileSync } from 'node:fs';
import { phone } from '../test/doubles/phone';
import system from './system';

it('shares text through the system sheet', async () => {
    NativeModules.ShareModule = { share: jest.fn(async () => ({ action: 'sharedAction' })) };
    await system.share('a layout');
    expect(NativeModules.ShareModule.share.mock.calls[0][0]).toEqual({ message: 'a layout' });
});

it('opens a settings screen that the manifest lets it see', async () => {
    await system.openPinningSettings();
    const [action] = jest.mocked(Linking.sendIntent).mock.calls[0];
    const manifest = readFileSync(require.resolve('../android/app/src/main/AndroidManifest.xml'), 'utf8');
    expect(manifest.match(/<queries>.*<\/queries>/s)?.[0]).toContain(`"${action}"`);
});

it('rejects when the phone has no such screen', async () => {
    jest.mocked(Linking.sendIntent).mockRejectedValueOnce(new Error('Could not launch Intent'));
    await expect(system.openPinningSettings()).rejects.toThrow('Could not launch Intent');
});

it('offers Back to the newest handler first, until one takes it', () => {
    const offered: string[] = [];
    const handle = (name: string, takes: boolean) => system.onBack(() => offered.push(name) > 0 && takes);
    handle('display', true);
    const closeSheet = handle('sheet', true);
    handle('toast', false);

    DeviceEventEmitter.emit('hardwareBackPress');
    closeSheet();
    DeviceEventEmitter.emit('hardwareBackPress');
    expect(offered).toEqual(['toast', 'sheet', 'toast', 'display']);
});

it('reports pauses and returns until unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = system.onForegroundChange(listener);
    phone.pause();
    phone.resume();
    unsubscribe();
    phone.pause();
    expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reports the volume keys while they are captured', () => {
    const listener = jest.fn();
    system.captureVolumeKeys(listener);
    phone.volumeKeys.emit('down');
    expect(listener.mock.calls).toEqual([['down']]);
});

it('gives the volume keys back to Android', () => {
    const release = system.captureVolumeKeys(() => {});
    expect(phone.areVolumeKeysCaptured).toBe(true);
    release();
    expect(phone.areVolumeKeysCaptured).toBe(false);
});
