import type {Box, Size} from '../../../geometry';
import {capped} from '../../../wording/terms';
import {useSession} from '../../../state/hooks';
import FittedText from '../FittedText';
import {placeLife} from './panelPlan';
import {panelStyles} from './panelStyles';

interface LifeTotalProps {
  playerId: string;
  room: Box;
  panel: Size;
  out: boolean;
  testID: string;
}

/** Only this renders on a tap, until the total gains or loses a figure. */
const Figures = ({playerId}: Pick<LifeTotalProps, 'playerId'>) =>
  useSession(({table}) => capped(table[playerId].life));

const LifeTotal = ({playerId, room, panel, out, testID}: LifeTotalProps) => {
  const length = useSession(({table}) => capped(table[playerId].life).length);
  return (
    <FittedText
      testID={testID}
      style={[
        panelStyles.placed,
        panelStyles.figures,
        out && panelStyles.muted,
        placeLife(length, room, panel),
      ]}>
      <Figures playerId={playerId} />
    </FittedText>
  );
};

export default LifeTotal;
