import { AppRegistry } from 'react-native';
import { name } from './app.json';
import services from './native';
import App from './src/App';
import createRuntime from './src/runtime';

// Created once for each process, so that it outlives the Activity and its React root.
const runtime = createRuntime(services);
const Root = () => <App runtime={runtime} />;

AppRegistry.registerComponent(name, () => Root);
