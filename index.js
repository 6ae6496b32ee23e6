import { AppRegistry } from 'react-native';
import { name } from './app.json';
import services from './native';
import { runWatchTask, WATCH_TASK_NAME } from './native/background';
import App from './src/App';
import BackgroundWatch from './src/background';
import createRuntime from './src/runtime';

// Created once for each process, so that it outlives the Activity and its React root.
const runtime = createRuntime(services);
const Root = () => <App runtime={runtime} />;

AppRegistry.registerComponent(name, () => Root);
AppRegistry.registerHeadlessTask(WATCH_TASK_NAME, () => runWatchTask);
new BackgroundWatch(runtime).start();
