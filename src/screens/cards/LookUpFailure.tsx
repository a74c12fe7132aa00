import EmptyState from '../../components/status/EmptyState';
import TryAgain from '../../components/status/TryAgain';
import {NEEDS_CONNECTION} from '../../wording/terms';
import {failureOf} from '../../services/cards/cardError';

export interface LookUpFailureProps {
  error: Error;
  onRetry: () => void;
}

const LookUpFailure = ({error, onRetry}: LookUpFailureProps) => {
  switch (failureOf(error)) {
    case 'notFound':
      return (
        <EmptyState
          icon="magnify-close"
          title="No cards found"
          detail="Check the spelling, or try fewer words."
        />
      );
    case 'refused':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="That search can’t be run"
          detail={error.message}
        />
      );
    case 'unavailable':
      return (
        <TryAgain icon="wifi-off" title={NEEDS_CONNECTION} onRetry={onRetry} />
      );
  }
};

export default LookUpFailure;
