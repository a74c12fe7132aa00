import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import type {Size} from '../../../geometry';
import Tappable from '../../../components/Tappable';
import type {Player} from '../../../game/types';
import {useSession} from '../../../state/hooks';
import {TOUCH, colors, common, radius, space} from '../../../theme';
import FittedText from '../FittedText';
import {sheetButtonSize} from './panelPlan';

interface SheetButtonProps {
  player: Player;
  panel: Size;
  onPress: () => void;
}

const SheetButton = ({player, panel, onPress}: SheetButtonProps) => {
  const commander = useSession(({game}) => game.format === 'commander');
  const {width, height} = sheetButtonSize(panel);
  const [short, long] = commander ? ['CMDR', 'Cmdr dmg'] : ['MORE', 'Counters'];
  return (
    <Tappable
      testID={`open-sheet-${player.seat}`}
      aria-label={`${player.name}: ${commander ? 'commander damage, ' : ''}counters and options`}
      onPress={onPress}
      style={[styles.button, {width: width, height: height}, common.centre]}>
      <View style={[common.centre, styles.tile]}>
        <Icon
          name={commander ? 'sword-cross' : 'tune-variant'}
          size={height * 0.4}
          color={colors.onPlayer}
        />
        <FittedText style={{fontSize: height * 0.235}}>
          {width > TOUCH ? long : short}
        </FittedText>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {position: 'absolute', top: 0, right: 0, padding: space.xs},
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
});

export default SheetButton;
