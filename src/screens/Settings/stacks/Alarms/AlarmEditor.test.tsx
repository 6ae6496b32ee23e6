import { fireEvent, screen } from '@testing-library/react-native';
import { selectAlarmRule } from '@/store/alarms/selectors';
import { SUBSCRIBED } from '../../../../../dev/scenes';
import { launch, press } from '../../../../../test/renderApp';

describe('with depths in feet', () => {
    let app;

    beforeEach(async () => {
        app = await launch({ ...SUBSCRIBED, settings: { depthUnit: 'ft' } });
        await press('Settings', /^Alarms/, 'Edit Shallow');
    });

    test('a margin of 0.5 m is shown in feet', () => {
        expect(screen.getByLabelText('Margin (ft)')).toHaveDisplayValue('1.64');
    });

    test('a typed margin is stored in metres', async () => {
        fireEvent.changeText(screen.getByLabelText('Margin (ft)'), '10');
        await press('Save and turn on');
        expect(selectAlarmRule(app.runtime.store.getState(), 'shallow').margin).toBeCloseTo(3.048);
    });
});
