import {StyleSheet, View} from 'react-native';
import {eliminationReason} from '../../../game/elimination';
import {useSession} from '../../../state/hooks';
import {colors, common} from '../../../theme';

interface OutVeilProps {
  playerId: string;
}

/** Greys the colour or artwork of a player who is out. */
const OutVeil = ({playerId}: OutVeilProps) => {
  const out = useSession(({table}) => !!eliminationReason(table[playerId]));
  return out ? <View style={[common.overlay, styles.veil]} /> : null;
};

const styles = StyleSheet.create({
  veil: {backgroundColor: colors.eliminated},
});

export default OutVeil;
