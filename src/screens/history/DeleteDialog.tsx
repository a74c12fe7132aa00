import Button from '../../components/Button';
import Dialog from '../../components/frames/Dialog';
import Notice from '../../components/status/Notice';
import type {ListedGame} from '../../services/games/archive';
import {useDeleteGame} from '../../state/pastGames';
import {outcomeText} from '../../wording/terms';
import {UNOPENABLE, gameCaption, playerNames} from './gameCaption';

interface DeleteDialogProps {
  listed: ListedGame;
  onCancel: () => void;
  onDeleted: () => void;
}

const DeleteDialog = ({
  listed: {key, value: game},
  onCancel,
  onDeleted,
}: DeleteDialogProps) => {
  const {mutate, isError} = useDeleteGame();
  const which = game
    ? [outcomeText(game), gameCaption(game), playerNames(game)].join('\n')
    : UNOPENABLE;
  return (
    <Dialog
      title="Delete this game?"
      message={`${which}\n\nIts result and its events can’t be brought back.`}
      onCancel={onCancel}>
      {isError && (
        <Notice title="Couldn’t delete the game" detail="Try again." />
      )}
      <Button
        testID="confirm-yes"
        tone="danger"
        label="Delete"
        onPress={() => mutate(key, {onSuccess: onDeleted})}
      />
    </Dialog>
  );
};

export default DeleteDialog;
