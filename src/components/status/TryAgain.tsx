import Button from '../Button';
import EmptyState from './EmptyState';
import type {IconName} from '../Icon';

interface TryAgainProps {
  icon?: IconName;
  title: string;
  onRetry: () => unknown;
}

const TryAgain = ({
  icon = 'alert-circle-outline',
  title,
  onRetry,
}: TryAgainProps) => (
  <EmptyState icon={icon} title={title}>
    <Button label="Try again" onPress={() => onRetry()} />
  </EmptyState>
);

export default TryAgain;
