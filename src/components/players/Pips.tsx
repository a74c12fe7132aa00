import {StyleSheet, View} from 'react-native';
import {colors, radius} from '../../theme';

interface PipsProps {
  count: number;
  size?: number;
  color?: string;
}

/** One dot or two, which tell partner commanders apart. */
const Pips = ({count, size = 4, color = colors.onPlayer}: PipsProps) =>
  count > 0 ? (
    <View style={[styles.row, {gap: size / 3}]}>
      {Array.from({length: count}, (_, index) => (
        <View
          key={index}
          style={[
            styles.pip,
            {width: size, height: size, backgroundColor: color},
          ]}
        />
      ))}
    </View>
  ) : null;

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  pip: {borderRadius: radius.round},
});

export default Pips;
