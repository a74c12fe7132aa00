import {useRef} from 'react';
import {Platform, StyleSheet, Text, TextInput, View} from 'react-native';
import type {TextInputProps} from 'react-native';
import {colors, radius, space, type} from '../theme';
import {useAnnouncement} from '../touch/screenReader';
import {useScale} from './scale';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
}

/** Android's own selection also runs at a focused field's layout, so that the next key wipes it. */
const SELECTS_LATE = Platform.OS === 'android';

const Field = ({
  label,
  error,
  selectTextOnFocus,
  onFocus,
  style,
  ...props
}: FieldProps) => {
  const input = useRef<TextInput>(null);
  const scale = useScale();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <TextInput
        ref={input}
        aria-label={label}
        autoCorrect={false}
        keyboardAppearance="dark"
        placeholderTextColor={colors.placeholder}
        returnKeyType="done"
        selectTextOnFocus={selectTextOnFocus && !SELECTS_LATE}
        onFocus={event => {
          if (selectTextOnFocus && SELECTS_LATE) {
            input.current?.setSelection(0, props.value?.length ?? 0);
          }
          onFocus?.(event);
        }}
        {...props}
        style={[
          type.body,
          styles.input,
          {minHeight: 48 * scale, fontSize: type.body.fontSize * scale},
          !!error && styles.invalid,
          style,
        ]}
      />
      {!!error && (
        <Text role="alert" style={type.error}>
          {error}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The error stands above, where the keyboard cannot cover it.
  field: {flexDirection: 'column-reverse', gap: space.xs},
  input: {
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  invalid: {borderColor: colors.red},
});

export default Field;
