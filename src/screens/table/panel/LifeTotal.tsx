import type {Box, Size} from '../../../components/seating';
import {capped} from '../../../components/wording';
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

const LifeTotal = ({playerId, room, panel, out, testID}: LifeTotalProps) => {
  const text = capped(useSession(({table}) => table[playerId].life));
  return (
    <FittedText
      testID={testID}
      style={[
        panelStyles.placed,
        panelStyles.figures,
        out && panelStyles.muted,
        placeLife(text, room, panel),
      ]}>
      {text}
    </FittedText>
  );
};

export default LifeTotal;
