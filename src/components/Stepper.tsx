import {StyleSheet, View} from 'react-native';
import {TOUCH, colors, radius, type} from '../theme';
import HoldArea from '../touch/HoldArea';
import type {Steppable} from '../touch/hold';
import {fitText} from '../wording/textFit';
import Icon from './Icon';
import Label from './Label';
import {useScale} from './scale';

interface StepperProps {
  label: string;
  value: number;
  target: Steppable;
  color?: string;
  /** The parts' ids end in -minus, -value and -plus. */
  testID: string;
}

const VALUE_WIDTH = 27;

const Stepper = ({
  label,
  value,
  target,
  color = colors.text,
  testID,
}: StepperProps) => {
  const scale = useScale();
  const button = (name: 'plus' | 'minus', direction: 1 | -1) => (
    <HoldArea
      testID={`${testID}-${name}`}
      aria-label={`${label}, ${name} 1`}
      target={target}
      direction={direction}
      width={TOUCH * scale}
      height={TOUCH * scale}
      kind="stepper"
      style={styles.button}>
      <Icon name={name} size={20} color={colors.textMuted} />
    </HoldArea>
  );
  const fontSize = Math.max(12, fitText(String(value), VALUE_WIDTH, 24));
  return (
    <View style={styles.stepper}>
      {button('minus', -1)}
      <Label
        testID={`${testID}-value`}
        aria-label={`${label}: ${value}`}
        allowFontScaling={false}
        style={[
          type.number,
          type.centred,
          {color, fontSize, minWidth: VALUE_WIDTH * scale},
        ]}>
        {value}
      </Label>
      {button('plus', 1)}
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  button: {borderRadius: radius.control},
});

export default Stepper;
