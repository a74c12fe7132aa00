import type {Box} from '../../../geometry';
import {capped} from '../../../wording/terms';
import {useSession} from '../../../state/hooks';
import FittedText from '../../../components/FittedText';
import {placeFigures} from './facePlan';
import {panelStyles} from './panelStyles';

interface LifeTotalProps {
  playerId: string;
  room: Box;
  out: boolean;
  testID: string;
}

/** Only this renders on a tap, until the total gains or loses a figure. */
const Figures = ({playerId}: Pick<LifeTotalProps, 'playerId'>) =>
  useSession(({tallies}) => capped(tallies[playerId].life));

const LifeTotal = ({playerId, room, out, testID}: LifeTotalProps) => {
  const length = useSession(
    ({tallies}) => capped(tallies[playerId].life).length,
  );
  return (
    <FittedText
      testID={testID}
      style={[
        panelStyles.placed,
        panelStyles.figures,
        out && panelStyles.muted,
        placeFigures(length, room),
      ]}>
      <Figures playerId={playerId} />
    </FittedText>
  );
};

export default LifeTotal;
