import {StyleSheet} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../types/device';

const Gradient = ({colors}: GradientProps) => (
  <LinearGradient colors={colors} style={StyleSheet.absoluteFill} />
);

export default Gradient;
