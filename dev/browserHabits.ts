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

/** A browser says that a finger hovers as it lands and lifts, and the libraries work on each. A phone does not. */
export const stopFingerHovers = (): void => {
  for (const type of ['over', 'enter', 'out', 'leave'] as const) {
    addEventListener(
      `pointer${type}`,
      event => event.pointerType === 'touch' && event.stopPropagation(),
      true,
    );
  }
};

const DRAG_DISTANCE = 10;

/** Stops the clicks that a browser adds and a phone does not. */
export const stopGhostClicks = (): void => {
  // After a touch on the Table, one would land on whatever the touch has just opened.
  addEventListener('touchstart', ({target}) => {
    const area = (target as Element).closest(
      '[style*="touch-action: none"], [style*="touch-action: manipulation"]',
    );
    // On the target itself, which may have left the page by then.
    if (area) {
      target?.addEventListener(
        'touchend',
        event => event.cancelable && event.preventDefault(),
        {once: true},
      );
    }
  });

  // After a swipe with the mouse, one would open the row that was swiped.
  let pressedAt = 0;
  addEventListener('mousedown', event => (pressedAt = event.clientX), true);
  addEventListener(
    'click',
    event => {
      const row = (event.target as Element).closest(
        '[style*="touch-action: pan-y"]',
      );
      if (
        row &&
        event.detail > 0 &&
        Math.abs(event.clientX - pressedAt) > DRAG_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    true,
  );
};
