import {StyleSheet, View} from 'react-native';
import FittedText from '../../components/FittedText';
import Pips from '../../components/players/Pips';
import {findPlayer} from '../../game/players';
import {usePlayers} from '../../state/hooks';
import {common, space} from '../../theme';
import {useAnnouncement} from '../../touch/screenReader';
import type {Attacker} from '../../wording/attackers';
import {isolate, playerLabels} from '../../wording/names';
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
  const players = usePlayers();
  const {seat, name} = findPlayer(players, draft.playerId);
  const spoken = [attacker?.name, padTitle(draft, isolate(name))]
    .filter(Boolean)
    .join(' ');
  useAnnouncement(spoken);

  const {labels = ['']} = attacker ?? {};
  const label =
    labels.find(one => fitText(one, width * 0.45, fontSize) === fontSize) ??
    labels[labels.length - 1];
  // The name gives way, so that the verb is never cut.
  const {text, ...size} = fitWording(
    playerLabels(players)[seat].map(
      one => label + padTitle(draft, isolate(one)),
    ),
    width - (attacker ? space.xl : 0),
    fontSize,
  );
  const title = text.slice(label.length);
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
