import {useStore} from 'zustand';
import Button from '../../components/Button';
import EmptyState from '../../components/status/EmptyState';
import Footer from '../../components/frames/Footer';
import {nextUndo} from '../../game/undo';
import {useStores} from '../../state/hooks';
import {describeEntry} from '../../wording/describeEntry';
import {nameOf} from '../../wording/names';
import EventLog from './EventLog';

interface CurrentLogProps {
  onCorrect: (eventId: string) => void;
}

const CurrentLog = ({onCorrect}: CurrentLogProps) => {
  const {games} = useStores();
  const session = useStore(games, state => state.session);
  if (session?.game.status !== 'active') {
    return (
      <EmptyState
        icon="history"
        title="No game in progress"
        detail="Start a game and its events are listed here."
      />
    );
  }
  const {players} = session.game;
  const target = nextUndo(session);
  // Named in full, since a filter can hide the event that Undo takes back.
  const {what, playerId} = target ? describeEntry(target, players) : {};
  return (
    <>
      <EventLog session={session} onCorrect={onCorrect} />
      <Footer>
        <Button
          testID="history-undo"
          icon="undo"
          label={['Undo', playerId && nameOf(players, playerId), what]
            .filter(Boolean)
            .join(' · ')}
          disabled={!target}
          onPress={() => games.dispatch({type: 'undo'})}
        />
      </Footer>
    </>
  );
};

export default CurrentLog;
