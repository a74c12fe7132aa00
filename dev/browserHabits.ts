import type {NavigationContainerRefWithCurrent} from '@react-navigation/native';
import type {Routes} from '../src/navigation/routes';

/** Makes the browser's back button act as Android's does. */
export const passOnBackButton = (
  navigation: NavigationContainerRefWithCurrent<Routes>,
): void => {
  const canGoBack = (): boolean =>
    navigation.isReady() && navigation.canGoBack();
  const arm = (): void => {
    if (canGoBack() && history.state !== 'in-app') {
      history.pushState('in-app', '');
    }
  };
  navigation.addListener('state', arm);
  addEventListener('popstate', () => {
    if (canGoBack()) {
      navigation.goBack();
      arm();
    }
  });
};

/** A browser follows a touch with a click, which would land on whatever the touch has just opened. */
export const stopGhostClicks = (): void =>
  addEventListener('touchend', event => {
    const area = (event.target as Element).closest(
      '[style*="touch-action: none"]',
    );
    if (area && event.cancelable) {
      event.preventDefault();
    }
  });
