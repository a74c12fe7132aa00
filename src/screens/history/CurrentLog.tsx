import {useStore} from 'zustand';
import Button from '../../components/Button';
import {describeEntry} from '../../wording/describeEntry';
import EmptyState from '../../components/EmptyState';
import Footer from '../../components/Footer';
import {nextUndo} from '../../game/undo';
import {activeGame} from '../../state/gameStore';
import {useStores} from '../../state/hooks';
import EventLog from './EventLog';

const CurrentLog = () => {
  const {games} = useStores();
  const game = useStore(games, activeGame);
  if (!game) {
    return (
      <EmptyState
        icon="history"
        title="No game in progress"
        detail="Start a game and its events are listed here."
      />
    );
  }
  const target = nextUndo(game.log);
  // Named in full, since a filter can hide the event that Undo takes back.
  const {what, player} = target ? describeEntry(target, game.players) : {};
  return (
    <>
      <EventLog game={game} />
      <Footer>
        <Button
          testID="history-undo"
          icon="undo"
          label={['Undo', player?.name, what].filter(Boolean).join(' · ')}
          disabled={!target}
          onPress={() => games.dispatch({kind: 'undo'})}
        />
      </Footer>
    </>
  );
};

export default CurrentLog;
