import {StyleSheet, View} from 'react-native';
import FittedText from '../../../components/FittedText';
import type {Box} from '../../../geometry';
import {colors, common, space} from '../../../theme';
import {REASON_NAMES} from '../../../wording/terms';
import {fitWording} from '../../../wording/textFit';
import {panelStyles} from './panelStyles';

interface StatusLineProps {
  seat: number;
  box: Box;
  status: keyof typeof STATUSES;
}

const out = (...causes: string[]) => ({
  id: 'out',
  wordings: causes.map(cause => `Out: ${cause}`),
  backgroundColor: colors.redText,
});
const note = (id: string, ...wordings: string[]) => ({
  id,
  wordings,
  backgroundColor: colors.text,
});

/** Each from its longest wording to its shortest. */
const STATUSES = {
  conceded: out(REASON_NAMES.conceded, 'left'),
  commander: out(REASON_NAMES.commander, 'commander', 'cmdr'),
  poison: out(REASON_NAMES.poison),
  life: out(REASON_NAMES.life, 'life'),
  cantLose: note('cant-lose', 'Can’t lose'),
  first: note('first', 'Goes first'),
  waiting: note('waiting', 'Another sheet is open', 'Sheet in use'),
};

const StatusLine = ({seat, box, status}: StatusLineProps) => {
  const {id, wordings, backgroundColor} = STATUSES[status];
  const {text, fontSize} = fitWording(
    wordings,
    box.width - space.sm,
    box.height * 0.76,
  );
  return (
    <View style={[panelStyles.placed, common.centre, box]}>
      <FittedText
        testID={`${id}-${seat}`}
        aria-label={wordings[0]}
        numberOfLines={1}
        style={[
          styles.tag,
          {fontSize, lineHeight: box.height, backgroundColor},
        ]}>
        {text}
      </FittedText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    color: colors.onBright,
    paddingHorizontal: space.xs,
    borderRadius: 6,
    overflow: 'hidden',
  },
});

export default StatusLine;
