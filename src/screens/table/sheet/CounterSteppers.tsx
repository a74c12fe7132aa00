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
}

const CounterSteppers = ({playerId}: CounterSteppersProps) => {
  const {games} = useStores();
  const storm = useSession(({tallies}) => tallies[playerId].storm);
  return (
    <View style={styles.counters}>
      {COUNTERS.map(counter => {
        const {name, icon} = COUNTER_LOOKS[counter];
        return (
          <View key={counter}>
            <View style={[common.centre, styles.caption]}>
              <Icon name={icon} size={14} color={colors.textMuted} />
              <Label style={type.fine}>{name}</Label>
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
    justifyContent: 'space-between',
  },
  caption: {flexDirection: 'row', gap: space.xs, paddingVertical: 2},
  clear: {width: 114, marginLeft: 'auto'},
  link: {color: colors.accentText},
});

export default CounterSteppers;
