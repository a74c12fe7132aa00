import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import {useMotion} from '../../../components/motion';
import {eliminationReason} from '../../../game/elimination';
import {useSession} from '../../../state/hooks';
import {colors, common, radius} from '../../../theme';

interface OutVeilProps {
  playerId: string;
}

const FALL: CSSAnimationProperties = {
  animationName: {from: {opacity: 0}},
  animationDuration: 200,
};

/** Greys the colour or artwork of a player who is out. */
const OutVeil = ({playerId}: OutVeilProps) => {
  const out = useSession(({table}) => !!eliminationReason(table[playerId]));
  const fall = useMotion(FALL);
  return out ? (
    <Animated.View style={[common.overlay, styles.veil, fall]} />
  ) : null;
};

const styles = StyleSheet.create({
  veil: {borderRadius: radius.panel, backgroundColor: colors.eliminated},
});

export default OutVeil;
