import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Section from '../../../components/Section';
import NameField from '../../../components/NameField';
import SwitchRow from '../../../components/SwitchRow';
import {secondCommanderHasHit} from '../../../game/commanders';
import type {Player, Profile} from '../../../game/types';
import {useSession, useStores} from '../../../state/hooks';
import {space} from '../../../theme';
import BackgroundOptions from './BackgroundOptions';
import SheetBody from './SheetBody';

interface PlayerTabProps {
  player: Player;
  wide: boolean;
  onTyping: (typing: boolean) => void;
  onChooseArtwork: () => void;
}

const PlayerTab = ({
  player,
  wide,
  onTyping,
  onChooseArtwork,
}: PlayerTabProps) => {
  const {games} = useStores();
  const playerId = player.id;
  const {conceded, cantLose} = useSession(({table}) => table[playerId]);
  const commander = useSession(({game}) => game.format === 'commander');
  const partnerLocked =
    useSession(session => secondCommanderHasHit(session, playerId)) &&
    player.partner;
  const edit = (changes: Partial<Profile>) =>
    games.dispatch({kind: 'profile', playerId, changes});

  const options = (
    <>
      {commander && (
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
      <SwitchRow
        testID="cant-lose-switch"
        title="Can’t lose"
        subtitle="Stay in whatever the totals say"
        value={cantLose}
        onChange={on => games.dispatch({kind: 'cantLose', playerId, on})}
        style={styles.option}
      />
      <Button
        testID="concede"
        tone={conceded ? 'primary' : 'danger'}
        icon={conceded ? 'account-reactivate' : 'flag-variant'}
        label={conceded ? 'Rejoin' : 'Concede'}
        onPress={() =>
          games.dispatch({kind: 'conceded', playerId, on: !conceded})
        }
      />
    </>
  );

  return (
    <SheetBody wide={wide} aside={options}>
      <Section label="Name">
        <NameField
          testID="player-name"
          seat={player.seat}
          initialName={player.name}
          onChangeName={name => edit({name})}
          onFocus={() => onTyping(true)}
          onSubmitEditing={() => onTyping(false)}
        />
      </Section>
      <BackgroundOptions
        profile={player}
        onEdit={edit}
        onChooseArtwork={onChooseArtwork}
      />
    </SheetBody>
  );
};

const styles = StyleSheet.create({
  option: {paddingHorizontal: space.xs, paddingVertical: space.xs},
});

export default PlayerTab;
