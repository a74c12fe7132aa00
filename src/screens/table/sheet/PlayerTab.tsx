import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import SwitchRow from '../../../components/SwitchRow';
import {secondCommanderHasHit} from '../../../game/commanders';
import type {Player, Profile} from '../../../game/types';
import {useSession, useStores} from '../../../state/hooks';
import {space} from '../../../theme';
import BackgroundOptions from './BackgroundOptions';
import NameFields from './NameFields';

interface PlayerTabProps {
  player: Player;
}

const PlayerTab = ({player}: PlayerTabProps) => {
  const {games} = useStores();
  const playerId = player.id;
  const {conceded, cantLose} = useSession(({tallies}) => tallies[playerId]);
  const isCommander = useSession(({game}) => game.format === 'commander');
  const partnerLocked =
    useSession(({tallies}) => secondCommanderHasHit(tallies, playerId)) &&
    player.partner;
  const edit = (changes: Partial<Profile>) =>
    games.dispatch({type: 'profile', playerId, changes});

  return (
    <View style={styles.tab}>
      <NameFields player={player} onEdit={edit} />
      {isCommander && (
        <SwitchRow
          testID="partner-switch"
          title="Partner commanders"
          subtitle={
            partnerLocked
              ? 'Stays on while the second commander has damage on a player'
              : 'Count a second commander apart'
          }
          value={player.partner}
          onChange={partner => edit({partner})}
          style={styles.option}
        />
      )}
      <BackgroundOptions player={player} onEdit={edit} />
      <SwitchRow
        testID="cant-lose-switch"
        title="Can’t lose"
        subtitle="Stay in whatever the totals say"
        value={cantLose}
        onChange={on => games.dispatch({type: 'cantLose', playerId, on})}
        style={styles.option}
      />
      <Button
        key={String(conceded)}
        testID="concede"
        tone={conceded ? 'primary' : 'danger'}
        icon={conceded ? 'account-reactivate' : 'flag-variant'}
        label={conceded ? 'Rejoin' : 'Concede'}
        onPress={() =>
          games.dispatch({type: 'conceded', playerId, on: !conceded})
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tab: {gap: space.sm, padding: space.xs},
  option: {paddingHorizontal: 0, paddingVertical: space.xs},
});

export default PlayerTab;
