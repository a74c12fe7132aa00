import {StyleSheet, View} from 'react-native';
import type {Box} from '../../../geometry';
import {fitText} from '../../../wording/textFit';
import {REASON_NAMES} from '../../../wording/terms';
import type {EliminationReason} from '../../../game/types';
import {colors} from '../../../theme';
import FittedText from '../FittedText';
import {panelStyles} from './panelStyles';

interface StatusLineProps {
  seat: number;
  box: Box;
  reason?: EliminationReason;
  cantLose: boolean;
}

const PADDING = 3;

const StatusLine = ({seat, box, reason, cantLose}: StatusLineProps) => {
  const tags = [
    ...(reason
      ? [
          {
            id: 'out',
            text: `Out: ${REASON_NAMES[reason]}`,
            backgroundColor: colors.redText,
          },
        ]
      : []),
    ...(cantLose
      ? [{id: 'cant-lose', text: 'Can’t lose', backgroundColor: colors.text}]
      : []),
  ];
  const fontSize = fitText(
    tags.map(tag => tag.text).join(''),
    box.width - tags.length * 2 * PADDING,
    box.height * 0.7,
  );
  return (
    <View style={[panelStyles.placed, styles.line, box]}>
      {tags.map(({id, text, backgroundColor}) => (
        <FittedText
          key={id}
          testID={`${id}-${seat}`}
          numberOfLines={1}
          style={[styles.tag, {fontSize, backgroundColor}]}>
          {text}
        </FittedText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: PADDING},
  tag: {
    color: colors.onBright,
    paddingHorizontal: PADDING,
    paddingBottom: 1,
    borderRadius: 4,
    overflow: 'hidden',
  },
});

export default StatusLine;
