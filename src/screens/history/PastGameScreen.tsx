import {useState} from 'react';
import Awaiting from '../../components/status/Awaiting';
import Button from '../../components/Button';
import EmptyState from '../../components/status/EmptyState';
import Screen from '../../components/frames/Screen';
import type {RouteProps} from '../../navigation/routes';
import {useBackAction} from '../../navigation/useBackAction';
import {usePastGame} from '../../state/pastGames';
import {PROBLEM_DETAILS} from '../../wording/storage';
import DeleteDialog from './DeleteDialog';
import PastGameLog from './PastGameLog';

const PastGameScreen = ({route, navigation}: RouteProps<'PastGame'>) => {
  const query = usePastGame(route.params.gameKey);
  const [deleting, setDeleting] = useState(false);
  const closeDialog = () => setDeleting(false);

  useBackAction(deleting, closeDialog);

  if (!query.data) {
    return <Awaiting query={query} failure="Couldn’t read this game" />;
  }
  const {value: game, problem, gaps} = query.data;
  const deleteButton = (
    <Button
      testID="delete-game"
      tone="danger"
      icon="delete"
      label="Delete"
      onPress={() => setDeleting(true)}
    />
  );
  return (
    <Screen
      dialog={
        deleting && (
          <DeleteDialog
            listed={query.data}
            onCancel={closeDialog}
            onDeleted={() => navigation.popTo('History')}
          />
        )
      }>
      {problem ? (
        <EmptyState
          icon="file-alert-outline"
          title="Couldn’t open this game"
          detail={PROBLEM_DETAILS[problem]}>
          {deleteButton}
        </EmptyState>
      ) : (
        <PastGameLog game={game} gaps={gaps}>
          {deleteButton}
        </PastGameLog>
      )}
    </Screen>
  );
};

export default PastGameScreen;
