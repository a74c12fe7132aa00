import {createNavigationContainerRef} from '@react-navigation/native';
import {createRoot} from 'react-dom/client';
import App from '../App';
import type {Routes} from '../src/navigation/routes';
import type {Stores} from '../src/state/stores';
import {passOnBackButton, stopGhostClicks} from './browserHabits';

export const showApp = (stores: Stores): void => {
  const navigationRef = createNavigationContainerRef<Routes>();
  passOnBackButton(navigationRef);
  stopGhostClicks();
  createRoot(document.getElementById('root')!).render(
    <App stores={stores} navigationRef={navigationRef} />,
  );
};
