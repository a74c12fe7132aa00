import {StyleSheet, Text, View} from 'react-native';
import {eliminationReason} from '../game/elimination';
import type {Session} from '../game/types';
import {colors, common, space, type} from '../theme';
import PlayerBadge from './PlayerBadge';
import {REASON_NAMES} from '../wording/terms';

interface StandingsProps {
  session: Session;
}

/** Each player's name and life total, and why they are out. */
const Standings = ({session: {game, table}}: StandingsProps) => (
  <View style={styles.list}>
    {game.players.map(player => {
      const reason = eliminationReason(table[player.id]);
      return (
        <View key={player.id} style={common.row}>
          <PlayerBadge player={player} players={game.players} size={28} />
          <View style={common.fill}>
            <Text numberOfLines={1} style={[type.body, reason && styles.out]}>
              {player.name}
            </Text>
            {reason && (
              <Text style={[type.caption, styles.reason]}>
                Out: {REASON_NAMES[reason]}
              </Text>
            )}
          </View>
          <Text style={[type.number, reason && styles.out]}>
            {table[player.id].life}
          </Text>
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  list: {gap: space.xs},
  out: {color: colors.textMuted},
  reason: {fontSize: 12},
});

export default Standings;
