import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme';
import FingerArea from '../../touch/FingerArea';

interface ScrimProps {
  onPress?: () => void;
}

const Scrim = ({onPress}: ScrimProps) => (
  <FingerArea onFinger={() => ({onLift: onPress})}>
    <View
      aria-hidden
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    />
  </FingerArea>
);

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
});

export default Scrim;
