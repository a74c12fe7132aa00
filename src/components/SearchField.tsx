import {StyleSheet, View} from 'react-native';
import {TOUCH, colors, common, space} from '../theme';
import Field from './Field';
import type {FieldProps} from './Field';
import Icon from './Icon';
import IconButton from './IconButton';

interface SearchFieldProps extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

const SearchField = (props: SearchFieldProps) => (
  <View style={styles.field}>
    <Field
      autoCapitalize="none"
      returnKeyType="search"
      placeholder={props.label}
      {...props}
      style={styles.input}
    />
    <View style={[common.centre, styles.end, styles.magnifier]}>
      <Icon name="magnify" color={colors.textMuted} />
    </View>
    {props.value !== '' && (
      <IconButton
        icon="close-circle"
        label="Clear"
        onPress={() => props.onChangeText('')}
        style={[styles.end, styles.clear]}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {marginHorizontal: space.lg, marginVertical: space.sm},
  input: {paddingHorizontal: TOUCH},
  end: {position: 'absolute', top: 0, width: TOUCH, height: 48},
  magnifier: {left: 0, pointerEvents: 'none'},
  clear: {right: 0},
});

export default SearchField;
