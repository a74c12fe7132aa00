import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {common, space, type} from '../../theme';
import IconButton from '../IconButton';
import Label from '../Label';
import {useScale} from '../scale';

interface SheetHeaderProps {
  title: ReactNode;
  subtitle: ReactNode;
  onBack?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Fixed, so that nothing under a finger moves when the header's words change. */
export const SHEET_HEADER = 52;

const SheetHeader = ({
  title,
  subtitle,
  onBack,
  onClose,
  children,
}: SheetHeaderProps) => (
  <View style={[styles.header, {height: SHEET_HEADER * useScale()}]}>
    {onBack && (
      <IconButton
        testID="amount-back"
        icon="arrow-left"
        label="Back"
        onPress={onBack}
      />
    )}
    <View style={[common.fill, !onBack && styles.inset]}>
      {title}
      <Label
        testID="sheet-subtitle"
        allowFontScaling={false}
        numberOfLines={2}
        style={type.fine}>
        {subtitle}
      </Label>
    </View>
    {children}
    <IconButton
      testID="sheet-close"
      icon="close"
      label="Close"
      onPress={onClose}
    />
  </View>
);

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2},
  inset: {paddingLeft: space.md},
});

export default SheetHeader;
