import {StyleSheet, Text, View} from 'react-native';
import {colors, common, radius, space, type} from '../../theme';
import {useAnnouncement} from '../../touch/screenReader';
import Icon from '../Icon';

interface NoticeProps {
  title: string;
  detail?: string;
}

const Notice = ({title, detail}: NoticeProps) => {
  useAnnouncement([title, detail].join('. '));
  return (
    <View role="alert" style={[common.row, styles.notice]}>
      <Icon name="alert" color={colors.amber} />
      <View style={common.fill}>
        <Text style={type.strong}>{title}</Text>
        {!!detail && <Text style={type.caption}>{detail}</Text>}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.amber,
    backgroundColor: colors.surface,
  },
});

export default Notice;
