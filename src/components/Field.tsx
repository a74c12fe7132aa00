import {StyleSheet, Text, TextInput, View} from 'react-native';
import type {TextInputProps} from 'react-native';
import {colors, radius, space, type} from '../theme';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
}

const Field = ({label, error, style, ...props}: FieldProps) => (
  <View style={styles.field}>
    <TextInput
      aria-label={label}
      autoCorrect={false}
      keyboardAppearance="dark"
      placeholderTextColor={colors.placeholder}
      returnKeyType="done"
      {...props}
      style={[type.body, styles.input, !!error && styles.invalid, style]}
    />
    {!!error && (
      <Text role="alert" aria-live="polite" style={type.error}>
        {error}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  // The error stands above, where the keyboard cannot cover it.
  field: {flexDirection: 'column-reverse', gap: space.xs},
  input: {
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  invalid: {borderColor: colors.red},
});

export default Field;
