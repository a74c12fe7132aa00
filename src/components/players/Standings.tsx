import {StyleSheet, Text, View} from 'react-native';
import {standings} from '../../game/standings';
import type {Session} from '../../game/types';
import {colors, common, space, type} from '../../theme';
import {exitCause} from '../../wording/terms';
import PlayerBadge from './PlayerBadge';

interface StandingsProps {
  session: Session;
}

const PLACES = ['1st', '2nd', '3rd', '4th', '5th', '6th'];

/** Each player's life total and why they are out: by seat in play, and in finishing order after. */
const Standings = ({session}: StandingsProps) => {
  const {game, tallies} = session;
  const finished = game.status === 'finished';
  const rows = standings(session);
  if (!finished) {
    rows.sort((a, b) => a.player.seat - b.player.seat);
  }
  return (
    <View style={styles.list}>
      {rows.map(({player, place, exit}) => (
        <View key={player.id} testID="standing" style={common.row}>
          {finished && (
            <Text style={[type.caption, styles.place]}>
              {PLACES[place - 1]}
            </Text>
          )}
          <PlayerBadge player={player} players={game.players} size={28} />
          <View style={common.fill}>
            <Text
              numberOfLines={1}
              style={[type.body, styles.name, exit && styles.out]}>
              {player.name}
            </Text>
            {exit && (
              <Text style={[type.caption, styles.reason]}>
                Out: {exitCause(exit, game.players)}
              </Text>
            )}
          </View>
          <Text style={[type.number, exit && styles.out]}>
            {tallies[player.id].life}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: space.xs},
  place: {minWidth: 26},
  name: {textAlign: 'left'},
  out: {color: colors.textMuted},
  reason: {fontSize: 12},
});

export default Standings;
