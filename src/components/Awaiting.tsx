import Button from './Button';
import EmptyState from './EmptyState';
import Loading from './Loading';

interface AwaitingProps {
  query: {isError: boolean; refetch: () => unknown};
  /** The title shown if it fails. */
  failure: string;
}

/** Stands in for data that has not arrived. */
const Awaiting = ({query, failure}: AwaitingProps) =>
  query.isError ? (
    <EmptyState icon="alert-circle-outline" title={failure}>
      <Button label="Try again" onPress={() => query.refetch()} />
    </EmptyState>
  ) : (
    <Loading />
  );

export default Awaiting;
