import type {ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {colors, common, radius, space, type} from '../theme';
import ScrollArea from '../touch/ScrollArea';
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
    accessibilityViewIsModal
    onAccessibilityEscape={onCancel}
    style={[StyleSheet.absoluteFill, common.centre]}>
    <Scrim onPress={onCancel} />
    <View style={styles.dialog}>
      <ScrollArea
        alwaysBounceVertical={false}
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
      </ScrollArea>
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
