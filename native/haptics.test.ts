import { vibrator } from '../test/doubles/vibrator';
import haptics from './haptics';

it('buzzes once at full strength, in silent mode too', () => {
    vibrator.silentMode = true;
    haptics.vibrate(400);
    expect(vibrator.buzzes).toMatchObject([{ intensity: 1, duration: 400 }]);
});
