import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import FittedText from '../../../components/FittedText';
import {eliminationReason} from '../../../game/elimination';
import type {Player} from '../../../game/types';
import type {Box, Size} from '../../../geometry';
import {useSession} from '../../../state/hooks';
import {colors, common, space} from '../../../theme';
import {announce} from '../../../touch/screenReader';
import {REASON_NAMES, artCredit} from '../../../wording/terms';
import {fitText, fitWording} from '../../../wording/textFit';
import {useOverlay} from '../overlays';
import type {ControlPlan} from './controlPlan';
import {placeFigures, planFace} from './facePlan';
import FloatingDelta from './FloatingDelta';
import LifeTotal from './LifeTotal';
import {panelStyles} from './panelStyles';
import StatusLine from './StatusLine';

interface PanelFaceProps {
  player: Player;
  size: Size;
  controls: ControlPlan;
  onArt: boolean;
}

const LEAST_CREDIT = 5;

/** The life total and its labels. It takes no touches, and a change of life alone does not redraw it. */
const PanelFace = ({player, size, controls, onArt}: PanelFaceProps) => {
  const {id, seat, name, color} = player;
  const reason = useSession(({tallies}) => eliminationReason(tallies[id]));
  const cantLose = useSession(({tallies}) => tallies[id].cantLose);
  const goesFirst = useOverlay(({firstSeat}) => firstSeat === seat);
  const waiting = useOverlay(({waitingSeat}) => waitingSeat === seat);
  const status =
    (waiting && 'waiting') ||
    (goesFirst && 'first') ||
    reason ||
    (cantLose && 'cantLose');
  const plan = planFace(size, controls, {
    hasCredit: onArt,
    hasStatus: !!status,
  });
  const credit = artCredit(player, plan.credit.width < 150);
  const {fontSize} = fitWording(
    [name],
    plan.name.width - (onArt ? space.sm : 0),
    plan.name.height * 0.78,
  );

  const spokenReason = useRef(reason);
  useEffect(() => {
    if (reason !== spokenReason.current) {
      spokenReason.current = reason;
      announce(
        `${name} is ${reason ? `out: ${REASON_NAMES[reason]}` : 'back in'}`,
      );
    }
  }, [name, reason]);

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
    <View style={common.overlay}>
      <FittedText
        testID={`name-${seat}`}
        numberOfLines={1}
        style={[
          panelStyles.placed,
          {
            left: plan.name.left,
            top: plan.name.top,
            maxWidth: plan.name.width,
            lineHeight: plan.name.height,
            fontSize,
          },
          onArt && [styles.onArt, {backgroundColor: color}],
        ]}>
        {name}
      </FittedText>
      <LifeTotal
        testID={`life-${seat}`}
        playerId={id}
        room={plan.life}
        out={!!reason}
      />
      {mark('+', plan.plus)}
      {mark('−', plan.minus)}
      <FloatingDelta testID={`delta-${seat}`} playerId={id} box={plan.delta} />
      {status && <StatusLine seat={seat} box={plan.status} status={status} />}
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
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {color: colors.faint},
  onArt: {paddingHorizontal: space.xs, borderRadius: 6, overflow: 'hidden'},
});

export default PanelFace;
