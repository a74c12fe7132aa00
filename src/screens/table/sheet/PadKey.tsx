import {StyleSheet, Text, View} from 'react-native';
import Icon from '../../../components/Icon';
import Tappable from '../../../components/Tappable';
import type {TappableProps} from '../../../components/Tappable';
import {fitText} from '../../../wording/textFit';
import {colors, common, radius, type} from '../../../theme';

interface PadKeyProps extends TappableProps {
  text: string;
  label?: string;
  lethal?: boolean;
  /** Fits beside a stepper. */
  small?: boolean;
}

const PadKey = ({text, label = text, lethal, small, ...props}: PadKeyProps) => (
  <Tappable
    aria-label={lethal ? `${label}, lethal` : label}
    {...props}
    style={[
      common.centre,
      styles.key,
      !small && styles.large,
      lethal && styles.lethal,
    ]}>
    <Text
      maxFontSizeMultiplier={small ? 1 : 1.4}
      style={[
        type.number,
        small && {fontSize: fitText(text, 40, 20)},
        lethal && styles.lethalText,
      ]}>
      {text}
    </Text>
    {lethal && (
      <View style={styles.skull}>
        <Icon name="skull" size={small ? 11 : 14} color={colors.redText} />
      </View>
    )}
  </Tappable>
);

const styles = StyleSheet.create({
  large: {flexGrow: 1, minHeight: 58},
  key: {borderRadius: radius.control, backgroundColor: colors.raised},
  lethal: {backgroundColor: colors.redWash},
  lethalText: {color: colors.redText},
  skull: {position: 'absolute', top: 3, right: 3},
});

export default PadKey;
