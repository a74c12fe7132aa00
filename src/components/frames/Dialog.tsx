import type {ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, common, radius, space, type} from '../../theme';
import {useTouchScope} from '../../touch/context';
import ScrollArea from '../../touch/ScrollArea';
import Button from '../Button';
import Scrim from './Scrim';
import UnsavedNotice from '../status/UnsavedNotice';

interface DialogProps {
  title?: string;
  message?: string;
  /** Adds the last button, and lets a touch outside close the dialog. */
  onCancel?: () => void;
  cancelLabel?: string;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

const Dialog = ({
  title,
  message,
  onCancel,
  cancelLabel = 'Cancel',
  footer,
  children,
}: DialogProps) => {
  const {top, bottom} = useSafeAreaInsets();
  // Over the Table, a touch outside may be another player's.
  const {crowded} = useTouchScope();
  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={onCancel}
      style={[
        StyleSheet.absoluteFill,
        common.centre,
        {paddingTop: crowded ? top : undefined, paddingBottom: bottom},
      ]}>
      <Scrim onPress={crowded ? undefined : onCancel} />
      <View style={styles.dialog}>
        <ScrollArea
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={styles.content}>
          <UnsavedNotice />
          {!!title && (
            <View style={styles.heading}>
              <Text role="heading" style={type.title}>
                {title}
              </Text>
              {!!message && <Text style={type.caption}>{message}</Text>}
            </View>
          )}
          {children}
        </ScrollArea>
        <View style={[styles.footer, !!footer && styles.filled]}>
          {footer}
          {onCancel && (
            <Button
              testID="confirm-no"
              label={cancelLabel}
              onPress={onCancel}
              style={styles.cancel}
            />
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dialog: {
    width: '95%',
    maxWidth: 360,
    flexShrink: 1,
    marginVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: {padding: space.lg, paddingBottom: space.sm, gap: space.sm},
  footer: {paddingHorizontal: space.lg, paddingBottom: space.sm},
  filled: {paddingTop: space.sm, paddingBottom: space.lg},
  heading: {gap: space.xs, paddingBottom: space.sm},
  cancel: {backgroundColor: colors.surface},
});

export default Dialog;
