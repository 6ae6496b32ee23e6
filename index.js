import { AppRegistry } from 'react-native';
import { name } from './app.json';
import services from './native';
import App from './src/App';

const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
