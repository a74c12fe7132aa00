import {StyleSheet} from 'react-native';
import {colors, fonts} from '../../../theme';

/** A control is drawn this far inside its target, so that a finger between two still presses one. */
export const CONTROL_GAP = 2;
export const PLATE_RADIUS = 10;

export const panelStyles = StyleSheet.create({
  placed: {position: 'absolute'},
  figures: {fontFamily: fonts.figures, textAlign: 'center'},
  muted: {color: colors.textMuted},
  warning: {backgroundColor: colors.amber},
  control: {position: 'absolute', padding: CONTROL_GAP},
  plate: {flex: 1, borderRadius: PLATE_RADIUS, backgroundColor: colors.plate},
});
