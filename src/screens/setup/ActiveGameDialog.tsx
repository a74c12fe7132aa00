import Button from '../../components/Button';
import Dialog from '../../components/frames/Dialog';
import {outcomeIfLeft} from '../../game/leaving';
import type {Session} from '../../game/types';
import {outcomeText} from '../../wording/terms';

interface ActiveGameDialogProps {
  session: Session;
  onAnswer: (answer: 'finish' | 'discard') => void;
  onCancel: () => void;
}

const ActiveGameDialog = ({
  session,
  onAnswer,
  onCancel,
}: ActiveGameDialogProps) => {
  const outcome = outcomeIfLeft(session);
  const result =
    outcome && outcomeText({...session.game, ...outcome, status: 'finished'});
  return (
    <Dialog
      title="A game is still going"
      message={
        result
          ? `Finish it to record “${result}” among your past games, or discard it for good.`
          : 'Nothing has happened in it, so it won’t be kept among your past games either way.'
      }
      onCancel={onCancel}>
      <Button
        testID="confirm-yes"
        tone="primary"
        label="Finish it and start"
        onPress={() => onAnswer('finish')}
      />
      <Button
        testID="confirm-discard"
        tone="danger"
        label="Discard it and start"
        onPress={() => onAnswer('discard')}
      />
    </Dialog>
  );
};

export default ActiveGameDialog;
