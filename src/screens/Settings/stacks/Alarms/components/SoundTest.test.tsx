import { SUBSCRIBED } from '../../../../../../dev/scenes';
import { launch, press, wait } from '../../../../../../test/renderApp';

test('the sound test plays four alternating tones, and then ends', async () => {
    const { sound } = await launch(SUBSCRIBED);
    await press('Settings', /^Alarms/, 'Test the sound');
    await wait(10_000);
    expect(sound.playTone.mock.calls.map(([{ pitch }]) => pitch)).toEqual(['high', 'low', 'high', 'low']);
});
