import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState, useSyncExternalStore} from 'react';
import {AppState, StyleSheet, View} from 'react-native';
import Awaiting from '../../components/Awaiting';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Footer from '../../components/Footer';
import Screen from '../../components/Screen';
import TryAgain from '../../components/TryAgain';
import WaitingNotice from '../cards/WaitingNotice';
import type {RouteProps} from '../../navigation/routes';
import {colors} from '../../theme';
import type {Card} from '../../types/card';
import ScanOverlay from './ScanOverlay';
import {useCameraAccess} from './useCameraAccess';
import {useScanner} from './useScanner';

const CAMERA_FAILED = 'The camera couldn’t start';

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
  const scanner = useScanner(
    inFront,
    useCallback(
      (card: Card) => navigation.navigate('Card', {ref: {card}}),
      [navigation],
    ),
  );

  const body = () => {
    if (!query.data) {
      return <Awaiting query={query} failure={CAMERA_FAILED} />;
    }
    const {camera, access} = query.data;
    if (access === 'absent') {
      return (
        <EmptyState
          icon="camera-off-outline"
          title="This device has no camera"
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
      <View style={styles.viewfinder}>
        {inFront && (
          <camera.Viewfinder onText={scanner.onText} onError={onError} />
        )}
        <ScanOverlay scanner={scanner} />
      </View>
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

const styles = StyleSheet.create({
  viewfinder: {flex: 1, backgroundColor: colors.table, overflow: 'hidden'},
});

export default ScanScreen;
