import {StyleSheet, Switch, View} from 'react-native';
import {colors} from '../theme';
import Row from './Row';
import type {RowProps} from './Row';

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRACK = {false: colors.placeholder, true: colors.accent};

/** The whole row is the switch's target. */
const SwitchRow = ({value, onChange, ...props}: SwitchRowProps) => (
  <Row
    {...props}
    role="switch"
    aria-checked={value}
    onPress={() => onChange(!value)}
    trailing={
      <View aria-hidden style={styles.inert}>
        <Switch value={value} trackColor={TRACK} thumbColor={colors.text} />
      </View>
    }
  />
);

const styles = StyleSheet.create({
  inert: {pointerEvents: 'none'},
});

export default SwitchRow;
