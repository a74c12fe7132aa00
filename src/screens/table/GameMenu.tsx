import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Grid from '../../components/Grid';
import Row from '../../components/Row';
import type {RowProps} from '../../components/Row';
import type {Move} from '../../game/play';
import {usePlayers, useStores} from '../../state/hooks';

export type MenuDestination = 'Dice' | 'History' | 'Home';

interface GameMenuProps {
  onGo: (destination: MenuDestination) => void;
  onClose: () => void;
}

const GameMenu = ({onGo, onClose}: GameMenuProps) => {
  const {games} = useStores();
  const players = usePlayers();
  const [question, setQuestion] = useState<'reset' | 'end'>();

  const choose = (move: Move) => {
    games.dispatch(move);
    onClose();
  };

  if (question === 'reset') {
    return (
      <Dialog
        key={question}
        title="Reset the game?"
        message="Life, counters and commander damage go back to the start. Players and backgrounds stay, and Undo brings it all back."
        onCancel={onClose}>
        <Button
          testID="confirm-yes"
          tone="danger"
          label="Reset"
          onPress={() => choose({kind: 'reset'})}
        />
      </Dialog>
    );
  }

  if (question === 'end') {
    return (
      <Dialog key={question} title="How did the game end?" onCancel={onClose}>
        {players.map(({id, seat, name, color}) => (
          <Button
            key={id}
            testID={`end-winner-${seat}`}
            label={`${name} wins`}
            style={{backgroundColor: color}}
            onPress={() =>
              choose({
                kind: 'finish',
                outcome: {result: 'winner', winnerPlayerId: id},
              })
            }
          />
        ))}
        <Grid columns={2}>
          <Button
            testID="end-draw"
            label="Draw"
            onPress={() => choose({kind: 'finish', outcome: {result: 'draw'}})}
          />
          <Button
            testID="end-none"
            label="No result"
            onPress={() => choose({kind: 'finish', outcome: {result: 'none'}})}
          />
        </Grid>
      </Dialog>
    );
  }

  const rows: RowProps[] = [
    {
      testID: 'menu-dice',
      icon: 'dice-multiple',
      title: 'Dice',
      onPress: () => onGo('Dice'),
    },
    {
      testID: 'menu-history',
      icon: 'history',
      title: 'History',
      onPress: () => onGo('History'),
    },
    {
      testID: 'menu-reset',
      icon: 'restart',
      title: 'Reset',
      onPress: () => setQuestion('reset'),
    },
    {
      testID: 'menu-end',
      icon: 'flag-checkered',
      title: 'End game',
      onPress: () => setQuestion('end'),
    },
    {
      testID: 'menu-home',
      icon: 'home',
      title: 'Home',
      onPress: () => onGo('Home'),
    },
  ];
  return (
    <Dialog title="Game menu" cancelLabel="Back to game" onCancel={onClose}>
      {rows.map(row => (
        <Row key={row.title} {...row} style={styles.row} />
      ))}
    </Dialog>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0, paddingVertical: 0},
});

export default GameMenu;
