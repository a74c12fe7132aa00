import {StyleSheet} from 'react-native';
import {colors, common, radius, space, type} from '../theme';
import Label from './Label';
import Tappable from './Tappable';
import type {TappableProps} from './Tappable';

interface ChoiceProps extends TappableProps {
  label: string;
  detail?: string;
  selected: boolean;
}

/** One of a set of options. */
const Choice = ({label, detail, selected, style, ...props}: ChoiceProps) => (
  <Tappable
    role="radio"
    aria-checked={selected}
    {...props}
    style={[common.centre, styles.choice, selected && styles.selected, style]}>
    <Label style={[type.strong, type.centred, selected && styles.selectedText]}>
      {label}
    </Label>
    {detail !== undefined && (
      <Label style={[type.caption, selected && styles.selectedText]}>
        {detail}
      </Label>
    )}
  </Tappable>
);

const styles = StyleSheet.create({
  choice: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  selected: {backgroundColor: colors.accent},
  selectedText: {color: colors.onBright},
});

export default Choice;
