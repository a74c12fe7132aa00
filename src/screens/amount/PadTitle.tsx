import {StyleSheet, View} from 'react-native';
import FittedText from '../../components/FittedText';
import Pips from '../../components/Pips';
import {usePlayers} from '../../state/hooks';
import {common, space} from '../../theme';
import {useAnnouncement} from '../../touch/screenReader';
import type {Attacker} from '../../wording/attackers';
import {fitText, fitWording} from '../../wording/textFit';
import {padTitle} from './padWording';
import type {Draft} from './requests';

interface PadTitleProps {
  draft: Draft;
  attacker?: Attacker;
  width: number;
  fontSize: number;
}

/** Who does what to whom, with an attacker on its owner's colour. */
const PadTitle = ({draft, attacker, width, fontSize}: PadTitleProps) => {
  const title = padTitle(draft, usePlayers());
  const spoken = attacker ? `${attacker.name} ${title}` : title;
  useAnnouncement(spoken);
  const {labels = ['']} = attacker ?? {};
  const label =
    labels.find(one => fitText(one, width * 0.45, fontSize) === fontSize) ??
    labels[labels.length - 1];
  const size = {
    fontSize: fitWording([`${label}${title}`], width - space.xl, fontSize)
      .fontSize,
  };
  return (
    <View accessible role="heading" aria-label={spoken} style={styles.line}>
      {attacker && (
        <View
          style={[
            styles.line,
            styles.attacker,
            {backgroundColor: attacker.owner.color},
          ]}>
          <Pips count={attacker.pips} size={3} />
          <FittedText style={size}>{label}</FittedText>
        </View>
      )}
      <FittedText numberOfLines={1} style={[common.shrink, size]}>
        {attacker ? `\u00A0${title}` : title}
      </FittedText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  attacker: {
    gap: 3,
    marginRight: 1,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
  },
});

export default PadTitle;
