import {StyleSheet} from 'react-native';
import Grid from '../../components/frames/Grid';
import PlayerButton from '../../components/players/PlayerButton';
import Section from '../../components/frames/Section';
import {isLethal} from '../../game/forecast';
import {lifelinkGainer} from '../../game/hits';
import type {Move} from '../../game/moves';
import type {Player} from '../../game/types';
import {useSession} from '../../state/hooks';
import {space} from '../../theme';
import {isolate} from '../../wording/names';
import type {AmountRequest, Draft} from './requests';

interface OtherPlayersProps {
  draft: Draft;
  request: AmountRequest;
  onChange: (request: AmountRequest) => void;
  onAnswer: (move: Move) => void;
}

/** Asks who controls a lifelink commander, or whom to swap life with. */
const OtherPlayers = ({
  draft,
  request,
  onChange,
  onAnswer,
}: OtherPlayersProps) => {
  const session = useSession(whole => whole);
  const {playerId} = draft;

  const choice = ({id, seat, name, color}: Player) => {
    if (draft.type === 'commander') {
      const controllerId = id === draft.sourcePlayerId ? undefined : id;
      return (
        <PlayerButton
          key={id}
          testID={`hit-controller-${seat}`}
          label={name}
          color={color}
          selected={id === lifelinkGainer(draft)}
          onPress={() =>
            onChange({
              ...request,
              draft: {...draft, controllerId},
              step: undefined,
            })
          }
        />
      );
    }
    const swap: Move = {type: 'swap', playerId, otherPlayerId: id};
    return (
      <PlayerButton
        key={id}
        testID={`set-swap-${seat}`}
        label={`${session.tallies[id].life} · ${isolate(name)}`}
        color={color}
        icon={isLethal(session, swap) ? 'skull' : undefined}
        onPress={() => onAnswer(swap)}
      />
    );
  };

  return (
    <Section
      label={
        draft.type === 'commander'
          ? 'Who controls it and gains the life?'
          : 'Swap life with'
      }
      style={styles.section}>
      <Grid columns={session.game.players.length > 5 ? 3 : 2}>
        {session.game.players.filter(({id}) => id !== playerId).map(choice)}
      </Grid>
    </Section>
  );
};

const styles = StyleSheet.create({
  section: {marginTop: space.sm, marginHorizontal: 2},
});

export default OtherPlayers;
