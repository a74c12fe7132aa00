import {StyleSheet, Text, View} from 'react-native';
import Icon from '../../../components/Icon';
import Tappable from '../../../components/Tappable';
import {COUNTER_LOOKS} from '../../../wording/terms';
import {COUNTERS} from '../../../game/types';
import type {Tally} from '../../../game/types';
import {useStores} from '../../../state/hooks';
import {colors, common, space, type} from '../../../theme';
import GaugeStepper from './GaugeStepper';

interface CounterRowsProps {
  playerId: string;
  tally: Tally;
}

const CounterRows = ({playerId, tally}: CounterRowsProps) => {
  const {games} = useStores();
  return (
    <View style={common.tight}>
      {COUNTERS.map(counter => {
        const {name, icon} = COUNTER_LOOKS[counter];
        const gauge = {type: counter, playerId};
        return (
          <View key={counter} style={styles.row}>
            <Icon name={icon} size={20} color={colors.textMuted} />
            <Text style={[type.body, common.fill]}>{name}</Text>
            {counter === 'storm' && tally.storm > 0 && (
              <Tappable
                testID="storm-clear"
                aria-label="Clear storm"
                onPress={() => games.dispatch({kind: 'set', gauge, to: 0})}
                style={common.centre}>
                <Text style={[type.caption, styles.clear]}>Clear</Text>
              </Tappable>
            )}
            <GaugeStepper
              testID={counter}
              gauge={gauge}
              label={name}
              value={tally[counter]}
            />
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  clear: {color: colors.accent, fontWeight: '600'},
});

export default CounterRows;
