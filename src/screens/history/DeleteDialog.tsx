import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import {useDeleteGame} from '../../state/pastGames';

interface DeleteDialogProps {
  gameKey: string;
  onClose: () => void;
}

const DeleteDialog = ({gameKey, onClose}: DeleteDialogProps) => {
  const {mutate, isError} = useDeleteGame();
  return (
    <Dialog
      title="Delete this game?"
      message="Its result and its events can’t be brought back."
      onCancel={onClose}>
      {isError && (
        <Notice title="Couldn’t delete the game" detail="Try again." />
      )}
      <Button
        testID="confirm-yes"
        tone="danger"
        label="Delete"
        onPress={() => mutate(gameKey, {onSuccess: onClose})}
      />
    </Dialog>
  );
};

export default DeleteDialog;
