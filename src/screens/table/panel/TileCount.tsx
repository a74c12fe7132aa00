import {StyleSheet, View} from 'react-native';
import Pips from '../../../components/players/Pips';
import {LETHAL_COMMANDER_DAMAGE, isNearLethal} from '../../../game/elimination';
import type {Size} from '../../../geometry';
import {colors} from '../../../theme';
import Count from './Count';
import {PLATE_RADIUS, panelStyles} from './panelStyles';

interface TileCountProps extends Size {
  count: number;
  pips: number;
  isLast: boolean;
  testID: string;
}

/** One commander's damage, over a bar that fills toward 21. */
const TileCount = ({
  count,
  pips,
  isLast,
  width,
  height,
  testID,
}: TileCountProps) => {
  const warning = isNearLethal('commander', count);
  const ink = warning ? colors.onBright : colors.onPlayer;
  const bar = height > 24 ? height / 12 : 1.5;
  return (
    <View
      style={[
        styles.count,
        isLast && styles.last,
        {height, paddingBottom: 1.5 * bar},
        count > 0 && styles.hit,
        warning && panelStyles.warning,
      ]}>
      {pips > 0 && (
        <View style={styles.pips}>
          <Pips count={pips} size={3} color={ink} />
        </View>
      )}
      <Count
        testID={testID}
        value={count}
        warning={warning}
        width={width - (pips ? 13 : 4)}
        height={Math.min(height - 2 * bar - 1, 11 + height * 0.32)}
      />
      {count > 0 && (
        <View
          style={[
            styles.track,
            {height: bar, bottom: bar - 1, backgroundColor: `${ink}40`},
          ]}>
          <View
            style={{
              width: `${Math.min(100, (100 * count) / LETHAL_COMMANDER_DAMAGE)}%`,
              height: bar,
              backgroundColor: ink,
            }}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  count: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
  last: {
    borderBottomLeftRadius: PLATE_RADIUS,
    borderBottomRightRadius: PLATE_RADIUS,
  },
  hit: {backgroundColor: colors.ground},
  pips: {marginRight: 3},
  track: {position: 'absolute', left: 6, right: 6},
});

export default TileCount;
