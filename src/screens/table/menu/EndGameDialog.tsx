import Button from '../../../components/Button';
import Dialog from '../../../components/frames/Dialog';
import Grid from '../../../components/frames/Grid';
import type {Outcome} from '../../../game/types';
import {usePlayers, useStores} from '../../../state/hooks';
import {isolate} from '../../../wording/names';

interface EndGameDialogProps {
  onCancel: () => void;
}

const EndGameDialog = ({onCancel}: EndGameDialogProps) => {
  const {games} = useStores();
  const finish = (outcome: Outcome) =>
    games.dispatch({type: 'finish', outcome});
  return (
    <Dialog title="How did the game end?" onCancel={onCancel}>
      {usePlayers().map(({id, seat, name, color}) => (
        <Button
          key={id}
          testID={`end-winner-${seat}`}
          label={`${isolate(name)} wins`}
          style={{backgroundColor: color}}
          onPress={() => finish({result: 'winner', winnerPlayerId: id})}
        />
      ))}
      <Grid columns={2}>
        <Button
          testID="end-draw"
          label="Draw"
          onPress={() => finish({result: 'draw'})}
        />
        <Button
          testID="end-none"
          label="No result"
          onPress={() => finish({result: 'none'})}
        />
      </Grid>
    </Dialog>
  );
};

export default EndGameDialog;
