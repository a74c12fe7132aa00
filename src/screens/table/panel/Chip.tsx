import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Box} from '../../../geometry';
import {capped} from '../../../wording/terms';
import {colors, common} from '../../../theme';
import FittedText from '../FittedText';
import {figureSize} from './panelPlan';
import {panelStyles} from './panelStyles';

interface ChipProps {
  box: Box;
  label: string;
  value: number;
  warning: boolean;
  testID: string;
  /** A square as tall as the chip, which says what is counted. */
  children: ReactNode;
}

/** A read-out. Near lethal it turns dark on light and gains a "!". */
const Chip = ({box, label, value, warning, testID, children}: ChipProps) => {
  const {width, height} = box;
  const text = capped(value);
  const fontSize = figureSize(text.length, {
    width: width - height * (warning ? 1.32 : 1.12),
    height: height * 0.72,
  });
  const ink = warning && styles.warningInk;
  return (
    <View
      accessible
      aria-label={`${label}: ${value}${warning ? ', danger' : ''}`}
      style={[
        panelStyles.placed,
        styles.chip,
        box,
        {borderRadius: height / 4},
        warning && styles.warning,
      ]}>
      {children}
      <View style={[common.fill, common.centre, styles.value]}>
        <FittedText
          testID={testID}
          style={[panelStyles.figures, {fontSize}, ink]}>
          {text}
        </FittedText>
        {warning && (
          <FittedText style={[panelStyles.figures, {fontSize}, ink]}>
            !
          </FittedText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.inset,
  },
  value: {flexDirection: 'row'},
  warning: {backgroundColor: colors.amber},
  warningInk: {color: colors.onBright},
});

export default Chip;
