import {Pressable, StyleSheet} from 'react-native';
import {colors} from '../theme';

interface ScrimProps {
  onPress?: () => void;
}

const Scrim = ({onPress}: ScrimProps) => (
  <Pressable
    aria-hidden
    tabIndex={-1}
    onPress={onPress}
    style={[StyleSheet.absoluteFill, styles.scrim]}
  />
);

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
});

export default Scrim;
