import ObservableValue from '@/utility/ObservableValue';
import background from './background';
import system from './system';

/** Whether Android may freeze the process, which is while it is paused without the foreground service. */
export default function observeFreezable(): ObservableValue<boolean> {
    const isFreezable = new ObservableValue(false);
    let isPaused = false;
    const update = (): void => isFreezable.set(isPaused && !background.isRunning.get());

    background.isRunning.subscribe(update);
    system.onForegroundChange((inForeground) => {
        isPaused = !inForeground;
        update();
    });
    return isFreezable;
}
