import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import Awaiting from '../../components/status/Awaiting';
import Button from '../../components/Button';
import EmptyState from '../../components/status/EmptyState';
import Footer from '../../components/frames/Footer';
import Screen from '../../components/frames/Screen';
import TryAgain from '../../components/status/TryAgain';
import WaitingNotice from '../cards/WaitingNotice';
import type {RouteProps} from '../../navigation/routes';
import type {Card} from '../../types/card';
import LiveScan from './LiveScan';
import {useCameraAccess} from './useCameraAccess';

const CAMERA_FAILED = 'The camera couldn’t start';
const NO_SCANNING = {
  absent: 'This device has no camera',
  unsupported: 'Scanning needs Android 9 or later',
};

const watchAppState = (onChange: () => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};
const appIsShown = () => AppState.currentState !== 'background';

const ScanScreen = ({navigation}: RouteProps<'Scan'>) => {
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(watchAppState, appIsShown) && focused;
  const query = useCameraAccess(inFront);
  const [broken, setBroken] = useState(false);
  const onError = useCallback(() => setBroken(true), []);
  const onFound = useCallback(
    (card: Card) => navigation.navigate('Card', {ref: {card}}),
    [navigation],
  );

  const body = () => {
    if (!query.data) {
      return <Awaiting query={query} failure={CAMERA_FAILED} />;
    }
    const {camera, access} = query.data;
    if (access === 'absent' || access === 'unsupported') {
      return (
        <EmptyState
          icon="camera-off-outline"
          title={NO_SCANNING[access]}
          detail="You can still find a card by its name."
        />
      );
    }
    if (access !== 'granted') {
      return (
        <EmptyState
          icon="camera-lock-outline"
          title="Scanning needs the camera"
          detail="Tallyward reads a card’s name on your phone. No picture is stored or uploaded.">
          <Button
            testID="scan-settings"
            tone="primary"
            label="Open settings"
            onPress={() => camera.openSettings()}
          />
        </EmptyState>
      );
    }
    if (broken) {
      return (
        <TryAgain title={CAMERA_FAILED} onRetry={() => setBroken(false)} />
      );
    }
    return (
      <LiveScan
        camera={camera}
        inFront={inFront}
        onFound={onFound}
        onError={onError}
      />
    );
  };

  return (
    <Screen>
      <WaitingNotice />
      {body()}
      <Footer>
        <Button
          testID="scan-search"
          icon="keyboard-outline"
          label="Search by name"
          onPress={() => navigation.navigate('CardFinder')}
        />
      </Footer>
    </Screen>
  );
};

export default ScanScreen;
