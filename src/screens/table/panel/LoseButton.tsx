import {View} from 'react-native';
import type {ViewStyle} from 'react-native';
import FittedText from '../../../components/FittedText';
import Tappable from '../../../components/Tappable';
import type {Player} from '../../../game/types';
import type {Box} from '../../../geometry';
import {common} from '../../../theme';
import {lifeRequest} from '../../amount/requests';
import type {AmountRequest} from '../../amount/requests';
import {panelStyles} from './panelStyles';

interface LoseButtonProps {
  player: Player;
  box: Box;
  tint?: ViewStyle;
  onAsk: (request: AmountRequest) => void;
}

const LoseButton = ({
  player: {id, seat, name},
  box,
  tint,
  onAsk,
}: LoseButtonProps) => (
  <Tappable
    testID={`lose-${seat}`}
    aria-label={`${name}: lose an amount of life`}
    onPress={() => onAsk(lifeRequest('lose', id))}
    style={[panelStyles.control, box]}>
    <View style={[panelStyles.plate, common.centre, tint]}>
      <FittedText
        style={{fontSize: Math.min(box.width, box.height * 1.1) * 0.28}}>
        Lose…
      </FittedText>
    </View>
  </Tappable>
);

export default LoseButton;
