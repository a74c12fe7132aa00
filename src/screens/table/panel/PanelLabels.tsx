import {StyleSheet} from 'react-native';
import FittedText from '../../../components/FittedText';
import type {Player} from '../../../game/types';
import type {Box} from '../../../geometry';
import {usePlayers} from '../../../state/hooks';
import {colors, space} from '../../../theme';
import {playerLabels} from '../../../wording/names';
import {artCredit} from '../../../wording/terms';
import {fitText, fitWording} from '../../../wording/textFit';
import {placeFigures} from './facePlan';
import type {FacePlan} from './facePlan';
import {panelStyles} from './panelStyles';

interface PanelLabelsProps {
  player: Player;
  plan: FacePlan;
  onArt: boolean;
}

const LEAST_CREDIT = 5;
/** In less room than this, a name cut short says less than its short label. */
const LEAST_CUT_NAME = 64;
const FULL_CREDIT_WIDTH = 150;

/** The name, the marks of the two halves, and an artist's credit. */
const PanelLabels = ({player, plan, onArt}: PanelLabelsProps) => {
  const {seat, name, color} = player;
  const {left, top, width, height} = plan.name;
  const labels = playerLabels(usePlayers())[seat];
  const {text, fontSize} = fitWording(
    width < LEAST_CUT_NAME ? labels : [name],
    width - (onArt ? space.sm : 0),
    height * 0.78,
  );
  const credit = artCredit(player, plan.credit.width < FULL_CREDIT_WIDTH);

  const mark = (sign: string, box: Box) => (
    <FittedText
      aria-hidden
      style={[
        panelStyles.placed,
        panelStyles.figures,
        styles.mark,
        placeFigures(1, box),
      ]}>
      {sign}
    </FittedText>
  );

  return (
    <>
      <FittedText
        testID={`name-${seat}`}
        numberOfLines={1}
        style={[
          panelStyles.placed,
          {left, top, maxWidth: width, lineHeight: height, fontSize},
          onArt && [styles.onArt, {backgroundColor: color}],
        ]}>
        {text}
      </FittedText>
      {mark('+', plan.plus)}
      {mark('−', plan.minus)}
      {onArt && (
        <FittedText
          testID={`credit-${seat}`}
          numberOfLines={1}
          style={[
            panelStyles.placed,
            plan.credit,
            {
              fontSize: Math.max(
                LEAST_CREDIT,
                fitText(credit, plan.credit.width, plan.credit.height * 0.85),
              ),
              lineHeight: plan.credit.height,
            },
          ]}>
          {credit}
        </FittedText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  mark: {color: colors.faint},
  onArt: {paddingHorizontal: space.xs, borderRadius: 6, overflow: 'hidden'},
});

export default PanelLabels;
