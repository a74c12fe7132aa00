import {createNavigationContainerRef} from '@react-navigation/native';
import {createRoot} from 'react-dom/client';
import App from '../App';
import type {Routes} from '../src/navigation/routes';
import {createStores} from '../src/state/stores';
import {browserDevice} from './browserDevice';
import {
  passOnBackButton,
  stopFingerHovers,
  stopGhostClicks,
} from './browserHabits';

const stores = createStores(browserDevice);
stores.load();

const navigationRef = createNavigationContainerRef<Routes>();
passOnBackButton(navigationRef);
stopFingerHovers();
stopGhostClicks();
createRoot(document.getElementById('root')!).render(
  <App stores={stores} navigationRef={navigationRef} />,
);
