import {StyleSheet, View} from 'react-native';
import {colors, common} from '../../theme';

/** The app's mark: four strokes and the fifth across them. */
const TallyMark = () => (
  <View style={[common.centre, styles.mark]}>
    {[0, 1, 2, 3].map(stroke => (
      <View key={stroke} style={styles.stroke} />
    ))}
    <View style={styles.fifth} />
  </View>
);

const styles = StyleSheet.create({
  mark: {width: 44, height: 44, flexDirection: 'row', gap: 4},
  stroke: {width: 4, height: 30, borderRadius: 2, backgroundColor: colors.text},
  fifth: {
    position: 'absolute',
    width: 44,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.accent,
    transform: [{rotate: '-24deg'}],
  },
});

export default TallyMark;
