import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import PlayerBadge from '../../../components/PlayerBadge';
import type {Box} from '../../../geometry';
import {COUNTER_LOOKS, commanderName} from '../../../wording/terms';
import type {Threat} from '../../../game/commanders';
import {isNearLethal} from '../../../game/elimination';
import {commanderKey} from '../../../game/table';
import type {Counter, Player} from '../../../game/types';
import {colors, common} from '../../../theme';
import Chip from './Chip';

interface ReadoutsProps {
  seat: number;
  players: readonly Player[];
  hits: Threat[];
  counters: {type: Counter; value: number}[];
  /** One for each hit, then one for each counter. */
  boxes: Box[];
}

const Readouts = ({seat, players, hits, counters, boxes}: ReadoutsProps) => (
  <>
    {hits.map(({cell, owner, amount, pips}, index) => (
      <Chip
        key={commanderKey(cell)}
        testID={`taken-${seat}-${owner.seat}-${cell.commanderIndex}`}
        box={boxes[index]}
        label={`Damage from ${commanderName(owner.name, pips)}`}
        value={amount}
        warning={isNearLethal('commander', amount)}>
        <PlayerBadge
          player={owner}
          players={players}
          size={boxes[index].height}
          pips={pips}
        />
      </Chip>
    ))}
    {counters.map(({type, value}, index) => {
      const box = boxes[hits.length + index];
      const warning = isNearLethal(type, value);
      const {name, icon} = COUNTER_LOOKS[type];
      return (
        <Chip
          key={type}
          testID={`counter-${seat}-${type}`}
          box={box}
          label={name}
          value={value}
          warning={warning}>
          <View style={[common.centre, styles.icon]}>
            <Icon
              name={icon}
              size={box.height * 0.8}
              color={warning ? colors.onBright : colors.onPlayer}
            />
          </View>
        </Chip>
      );
    })}
  </>
);

const styles = StyleSheet.create({
  icon: {height: '100%', aspectRatio: 1},
});

export default Readouts;
