import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Grid from '../../../components/Grid';
import {survivors} from '../../../game/elimination';
import type {Player} from '../../../game/types';
import {useSession} from '../../../state/hooks';
import {TOUCH} from '../../../theme';
import {LIFE_ACTIONS, lifeRequest} from './amountRequests';
import type {AmountRequest, LifeAction} from './amountRequests';
import CounterRows from './CounterRows';
import DamageGrid from './DamageGrid';
import SheetBody from './SheetBody';

interface GameTabProps {
  player: Player;
  wide: boolean;
  onAsk: (request: AmountRequest) => void;
  onClose: () => void;
}

const GameTab = ({player, wide, onAsk, onClose}: GameTabProps) => {
  const tally = useSession(({table}) => table[player.id]);
  const commander = useSession(({game}) => game.format === 'commander');
  const opposed = useSession(session =>
    survivors(session).some(({id}) => id !== player.id),
  );
  const actions: LifeAction[] = opposed
    ? ['lose', 'gain', 'set', 'each', 'drain']
    : ['lose', 'gain', 'set'];

  const life = (
    <Grid columns={3} stretch>
      {actions.map(action => (
        <Button
          key={action}
          testID={`action-${action}`}
          label={LIFE_ACTIONS[action]}
          onPress={() => onAsk(lifeRequest(action, player, tally))}
          style={styles.action}
        />
      ))}
    </Grid>
  );
  const counters = <CounterRows playerId={player.id} tally={tally} />;

  if (!commander) {
    return (
      <SheetBody wide={wide} aside={counters}>
        {life}
      </SheetBody>
    );
  }
  return (
    <SheetBody
      wide={wide}
      aside={
        <>
          {life}
          {counters}
        </>
      }>
      <DamageGrid
        player={player}
        tally={tally}
        onAsk={onAsk}
        onClose={onClose}
      />
    </SheetBody>
  );
};

const styles = StyleSheet.create({
  action: {minHeight: TOUCH, paddingHorizontal: 2},
});

export default GameTab;
