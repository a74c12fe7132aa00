import {StyleSheet, Text, View} from 'react-native';
import Animated from 'react-native-reanimated';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import Icon from '../../components/Icon';
import {useMotion} from '../../hooks/useMotion';
import {sumOf} from '../../game/dice';
import type {Roll} from '../../game/moves';
import {colors, common, radius, space, type} from '../../theme';

interface DiceTrayProps {
  roll?: Roll;
}

/** Shows that a roll happened even when it repeats the last one. */
const LAND: CSSAnimationProperties = {
  animationName: {
    from: {opacity: 0.2, transform: [{scale: 0.8}]},
    to: {opacity: 1, transform: [{scale: 1}]},
  },
  animationDuration: 160,
};

const DiceTray = ({roll}: DiceTrayProps) => {
  const land = useMotion(LAND);
  if (!roll) {
    return (
      <View style={[common.card, common.centre, styles.tray]}>
        <Icon name="dice-multiple" size={64} color={colors.placeholder} />
        <Text style={type.caption}>Pick your dice and roll</Text>
      </View>
    );
  }
  const {diceResults, diceSides} = roll;
  const size = [112, 88, 72][diceResults.length - 1] ?? 46;
  return (
    <View style={[common.card, common.centre, styles.tray]}>
      <Animated.View style={[common.wrap, common.centre, styles.dice, land]}>
        {diceResults.map((result, index) => (
          <View
            key={index}
            style={[common.centre, styles.die, {width: size, height: size}]}>
            <Text
              testID="dice-result"
              allowFontScaling={false}
              style={[type.number, {fontSize: size * 0.6}]}>
              {result}
            </Text>
          </View>
        ))}
      </Animated.View>
      <View accessible style={common.row}>
        <Text style={type.caption}>
          Sum of {diceResults.length}d{diceSides}
        </Text>
        <Text testID="dice-sum" style={type.number}>
          {sumOf(diceResults)}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  tray: {
    height: '32%',
    minHeight: 152,
    gap: space.xs,
    marginHorizontal: space.lg,
  },
  dice: {maxWidth: 270},
  die: {
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
});

export default DiceTray;
