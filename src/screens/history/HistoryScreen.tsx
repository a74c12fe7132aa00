import {useCallback, useState} from 'react';
import Screen from '../../components/frames/Screen';
import Tabs from '../../components/Tabs';
import type {RouteProps} from '../../navigation/routes';
import {useBackAction} from '../../navigation/useBackAction';
import type {ListedGame} from '../../services/games/archive';
import {activeGame} from '../../state/gameStore';
import {useStores} from '../../state/hooks';
import Correction from './Correction';
import CurrentLog from './CurrentLog';
import DeleteDialog from './DeleteDialog';
import PastGames from './PastGames';

const TABS = {current: 'This game', past: 'Past games'};

const HistoryScreen = ({navigation}: RouteProps<'History'>) => {
  const {games} = useStores();
  const [tab, setTab] = useState<keyof typeof TABS>(
    activeGame(games.getState()) ? 'current' : 'past',
  );
  const [deleting, setDeleting] = useState<ListedGame>();
  const [correcting, setCorrecting] = useState<string>();
  const open = useCallback(
    (gameKey: string) => navigation.navigate('PastGame', {gameKey}),
    [navigation],
  );
  const closeDialog = () => setDeleting(undefined);

  useBackAction(!!deleting, closeDialog);

  return (
    <Screen
      dialog={
        correcting ? (
          <Correction
            eventId={correcting}
            onClose={() => setCorrecting(undefined)}
          />
        ) : (
          deleting && (
            <DeleteDialog
              listed={deleting}
              onCancel={closeDialog}
              onDeleted={closeDialog}
            />
          )
        )
      }>
      <Tabs
        testID="history-tab"
        labels={TABS}
        selected={tab}
        onSelect={setTab}
      />
      {tab === 'current' ? (
        <CurrentLog onCorrect={setCorrecting} />
      ) : (
        <PastGames onOpen={open} onDelete={setDeleting} />
      )}
    </Screen>
  );
};

export default HistoryScreen;
