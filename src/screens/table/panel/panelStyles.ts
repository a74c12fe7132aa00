import {StyleSheet} from 'react-native';
import {colors, fonts} from '../../../theme';

export const panelStyles = StyleSheet.create({
  placed: {position: 'absolute'},
  figures: {fontFamily: fonts.figures, textAlign: 'center'},
  muted: {color: colors.textMuted},
});
