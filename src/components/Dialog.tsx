import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, Text, View} from 'react-native';
import {colors, common, radius, space, type} from '../theme';
import Button from './Button';
import Scrim from './Scrim';

interface DialogProps {
  title?: string;
  message?: string;
  /** Adds the last button, and lets a touch outside close the dialog. */
  onCancel?: () => void;
  cancelLabel?: string;
  children: ReactNode;
}

const Dialog = ({
  title,
  message,
  onCancel,
  cancelLabel = 'Cancel',
  children,
}: DialogProps) => (
  <View
    role="dialog"
    aria-modal
    onAccessibilityEscape={onCancel}
    style={[StyleSheet.absoluteFill, common.centre]}>
    <Scrim onPress={onCancel} />
    <View style={styles.dialog}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {!!title && (
          <View style={styles.heading}>
            <Text role="heading" style={type.title}>
              {title}
            </Text>
            {!!message && <Text style={type.caption}>{message}</Text>}
          </View>
        )}
        {children}
        {onCancel && (
          <Button
            testID="confirm-no"
            label={cancelLabel}
            onPress={onCancel}
            style={styles.cancel}
          />
        )}
      </ScrollView>
    </View>
  </View>
);

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 360,
    maxHeight: '94%',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: {padding: space.lg, gap: space.sm},
  heading: {gap: space.xs, paddingBottom: space.sm},
  cancel: {backgroundColor: colors.surface},
});

export default Dialog;
