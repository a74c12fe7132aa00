import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {phone} from './src/native/phone';
import {createStores} from './src/state/stores';

// Storage is read while the screens' code loads. The stores also outlive a
// root view that Android recreates, so there is never a second writer.
const stores = createStores(phone);
stores.load();

const Root = () => <App stores={stores} />;

AppRegistry.registerComponent(name, () => Root);
