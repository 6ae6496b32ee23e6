import runWithTarget from '../../../test/commands';
import { exp } from '../../../test/lines';
import runApp, { wait } from '../../../test/runApp';
import { clearHistory } from '../history';
import { dismissAlarm } from '.';
import { raiseMob } from './actions';

const ignore = () => {};

test('the time and position of the press survive a resend, a cleared history and a restart', async () => {
    const app = await runWithTarget();
    app.receivePacket(exp('0,48,50.5,49,-1.25'));
    const at = Date.now();
    app.dispatch(raiseMob(ignore));
    await wait(4000);
    app.receivePacket(exp('0,48,50.6,49,-1.3'));
    app.dispatch(raiseMob(ignore, app.state().mob.alarms[0].record));
    app.receivePacket(exp('ACK,02'));
    app.dispatch(clearHistory());
    await wait(100);

    const next = await runApp({ stored: app.stored });
    expect(next.state().mob.alarms).toMatchObject([{ at, position: { lat: 50.5, lon: -1.25 }, record: { state: 'acked', attempts: 3 } }]);
});

test('it is saved without a target, and a stale fix is no fix', async () => {
    const app = await runWithTarget({ targetIp: '' });
    app.receivePacket(exp('0,48,50.5,49,-1.25'));
    await wait(11_000);
    app.dispatch(raiseMob(ignore));
    expect(app.state().mob.alarms).toMatchObject([{ position: null, record: { state: 'failed', note: 'noTarget' } }]);
});

test('resending a dismissed MOB saves a new alarm at the current position', async () => {
    const app = await runWithTarget({ ackEnabled: false });
    app.dispatch(raiseMob(ignore));
    await wait(0);
    const [record] = app.state().history.records;
    app.dispatch(dismissAlarm(record.id));

    app.receivePacket(exp('0,48,50.6,49,-1.3'));
    app.dispatch(raiseMob(ignore, record));
    expect(app.state().mob.alarms).toMatchObject([{ position: { lat: 50.6, lon: -1.3 } }]);
});
