import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import Tappable from '../../../components/Tappable';
import type {TappableProps} from '../../../components/Tappable';
import type {Turn} from '../../../seating/places';
import {colors, common, radius} from '../../../theme';

interface StripButtonProps extends TappableProps {
  name: 'undo' | 'menu' | 'redo';
  label: string;
  width: number;
  /** The strip's turn, which the icon turns back. */
  turn: Turn;
}

const StripButton = ({
  name,
  label,
  width,
  turn,
  ...props
}: StripButtonProps) => (
  <Tappable
    testID={`table-${name}`}
    aria-label={label}
    {...props}
    style={[common.centre, {width}]}>
    <View
      style={[
        common.centre,
        styles.disc,
        name === 'menu' && styles.menu,
        {transform: [{rotate: `${-turn}deg`}]},
      ]}>
      <Icon name={name} />
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  disc: {width: 36, height: 36, borderRadius: radius.round},
  menu: {backgroundColor: colors.raised},
});

export default StripButton;
