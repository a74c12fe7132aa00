import type {FallbackProps} from 'react-error-boundary';
import Button from '../../components/Button';
import EmptyState from '../../components/status/EmptyState';
import Screen from '../../components/frames/Screen';

const CrashScreen = ({resetErrorBoundary}: FallbackProps) => (
  <Screen bare>
    <EmptyState
      icon="lifebuoy"
      title="Something went wrong"
      detail="That screen could not be shown. Your game is intact.">
      <Button
        testID="recover"
        tone="primary"
        label="Back to Home"
        onPress={() => resetErrorBoundary()}
      />
    </EmptyState>
  </Screen>
);

export default CrashScreen;
