import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme';
import type {Camera} from '../../types/camera';
import type {Card} from '../../types/card';
import ScanOverlay from './ScanOverlay';
import {useScanner} from './useScanner';

interface LiveScanProps {
  camera: Camera;
  inFront: boolean;
  onFound: (card: Card) => void;
  onError: () => void;
}

const LiveScan = ({camera, inFront, onFound, onError}: LiveScanProps) => {
  const scanner = useScanner(inFront, onFound);
  return (
    <View style={styles.viewfinder}>
      {inFront && (
        <camera.Viewfinder onText={scanner.onText} onError={onError} />
      )}
      <ScanOverlay scanner={scanner} />
    </View>
  );
};

const styles = StyleSheet.create({
  viewfinder: {flex: 1, backgroundColor: colors.table, overflow: 'hidden'},
});

export default LiveScan;
