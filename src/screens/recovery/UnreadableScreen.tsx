import {useMutation} from '@tanstack/react-query';
import Button from '../../components/Button';
import EmptyState from '../../components/status/EmptyState';
import Screen from '../../components/frames/Screen';
import {useStores} from '../../state/hooks';

const UnreadableScreen = () => {
  const {mutate, isPending} = useMutation({mutationFn: useStores().load});
  return (
    <Screen bare>
      <EmptyState
        icon="database-alert"
        title="Couldn’t read your saved games"
        detail="The phone’s storage did not answer. Nothing has been changed or deleted.">
        <Button
          testID="recover"
          tone="primary"
          label={isPending ? 'Trying…' : 'Try again'}
          disabled={isPending}
          onPress={() => mutate()}
        />
      </EmptyState>
    </Screen>
  );
};

export default UnreadableScreen;
