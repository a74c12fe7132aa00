import {createStores} from '../src/state/stores';
import {browserDevice} from './browserDevice';

// As in index.js, storage is read while the screens' code loads.
const stores = createStores(browserDevice);
stores.load();
import('./showApp').then(({showApp}) => showApp(stores));
