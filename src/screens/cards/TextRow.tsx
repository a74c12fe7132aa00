import {StyleSheet, Text} from 'react-native';
import Icon from '../../components/Icon';
import type {IconName} from '../../components/Icon';
import Tappable from '../../components/Tappable';
import type {TappableProps} from '../../components/Tappable';
import {colors, common, space, type} from '../../theme';

interface TextRowProps extends TappableProps {
  icon: IconName;
  text: string;
}

const TextRow = ({icon, text, ...props}: TextRowProps) => (
  <Tappable {...props} style={[common.row, common.ruled, styles.row]}>
    <Icon name={icon} size={20} color={colors.textMuted} />
    <Text numberOfLines={2} style={[type.body, common.fill]}>
      {text}
    </Text>
  </Tappable>
);

const styles = StyleSheet.create({
  row: {gap: space.md, padding: space.md},
});

export default TextRow;
