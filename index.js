import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {phone} from './src/native/phone';

const Root = () => <App device={phone} />;

AppRegistry.registerComponent(name, () => Root);
