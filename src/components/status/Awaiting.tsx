import Loading from './Loading';
import TryAgain from './TryAgain';

interface AwaitingProps {
  query: {isError: boolean; refetch: () => unknown};
  /** The title shown if it fails. */
  failure: string;
}

/** Stands in for data that has not arrived. */
const Awaiting = ({query, failure}: AwaitingProps) =>
  query.isError ? (
    <TryAgain title={failure} onRetry={query.refetch} />
  ) : (
    <Loading />
  );

export default Awaiting;
