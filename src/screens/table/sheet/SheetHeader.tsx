import type {ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import IconButton from '../../../components/IconButton';
import {common, space, type} from '../../../theme';

interface SheetHeaderProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  onClose: () => void;
  children?: ReactNode;
}

/** The header does not scroll, so its text can only grow so far. */
const MAX_TEXT_SCALE = 1.3;

const SheetHeader = ({
  leading,
  title,
  subtitle,
  onClose,
  children,
}: SheetHeaderProps) => (
  <View style={[common.row, styles.header]}>
    {leading}
    <View style={common.fill}>
      <Text
        role="heading"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={type.strong}>
        {title}
      </Text>
      <Text
        testID="sheet-subtitle"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={type.caption}>
        {subtitle}
      </Text>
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
  header: {paddingLeft: space.sm, paddingRight: space.xs, paddingTop: space.xs},
});

export default SheetHeader;
