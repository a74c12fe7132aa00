import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import Label from '../../../components/Label';
import Tappable from '../../../components/Tappable';
import {COUNTERS} from '../../../game/moves';
import {useSession, useStores} from '../../../state/hooks';
import {colors, common, space, type} from '../../../theme';
import {COUNTER_LOOKS} from '../../../wording/terms';
import GaugeStepper from './GaugeStepper';

interface CounterSteppersProps {
  playerId: string;
  /** Gives each counter a row of its own. */
  roomy: boolean;
}

const CounterSteppers = ({playerId, roomy}: CounterSteppersProps) => {
  const {games} = useStores();
  const storm = useSession(({tallies}) => tallies[playerId].storm);
  return (
    <View style={styles.counters}>
      {COUNTERS.map(counter => {
        const {name, icon} = COUNTER_LOOKS[counter];
        return (
          <View key={counter} style={roomy ? styles.row : common.grow}>
            <View style={[common.centre, styles.caption]}>
              <Icon
                name={icon}
                size={roomy ? 20 : 14}
                color={colors.textMuted}
              />
              <Label style={roomy ? type.compact : type.fine}>{name}</Label>
            </View>
            <GaugeStepper
              testID={counter}
              gauge={{type: counter, playerId}}
              label={name}
            />
          </View>
        );
      })}
      {storm > 0 && (
        <Tappable
          testID="storm-clear"
          onPress={() =>
            games.dispatch({type: 'storm', playerId, mode: 'set', amount: 0})
          }
          style={[common.centre, styles.clear]}>
          <Label style={[type.compact, styles.link]}>Clear storm</Label>
        </Tappable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  counters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.xs,
  },
  row: {
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: space.sm,
    paddingTop: space.sm,
  },
  caption: {flexDirection: 'row', gap: space.xs, paddingVertical: 2},
  clear: {width: 115, flexGrow: 1},
  link: {color: colors.accentText},
});

export default CounterSteppers;
