import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {eliminationReason} from '../../../game/elimination';
import type {Player} from '../../../game/types';
import type {Size} from '../../../geometry';
import {useSession} from '../../../state/hooks';
import {common} from '../../../theme';
import {announce} from '../../../touch/screenReader';
import {REASON_NAMES} from '../../../wording/terms';
import {useOverlay} from '../overlays';
import type {ControlPlan} from './controlPlan';
import {planFace} from './facePlan';
import FloatingDelta from './FloatingDelta';
import LifeTotal from './LifeTotal';
import PanelLabels from './PanelLabels';
import StatusLine from './StatusLine';

interface PanelFaceProps {
  player: Player;
  size: Size;
  controls: ControlPlan;
  onArt: boolean;
}

/** The life total and its labels. It takes no touches, and a change of life alone does not redraw it. */
const PanelFace = ({player, size, controls, onArt}: PanelFaceProps) => {
  const {id, seat, name} = player;
  const reason = useSession(({tallies}) => eliminationReason(tallies[id]));
  const cantLose = useSession(({tallies}) => tallies[id].cantLose);
  const note = useOverlay(
    ({firstSeat, waitingSeat}) =>
      (waitingSeat === seat && 'waiting') || (firstSeat === seat && 'first'),
  );
  const status = note || reason || (cantLose && 'cantLose');
  const plan = planFace(size, controls, {
    hasCredit: onArt,
    hasStatus: !!status,
  });

  const spokenReason = useRef(reason);
  useEffect(() => {
    if (reason !== spokenReason.current) {
      spokenReason.current = reason;
      announce(
        `${name} is ${reason ? `out: ${REASON_NAMES[reason]}` : 'back in'}`,
      );
    }
  }, [name, reason]);

  return (
    <View style={common.overlay}>
      <PanelLabels player={player} plan={plan} onArt={onArt} />
      <LifeTotal
        testID={`life-${seat}`}
        playerId={id}
        room={plan.life}
        out={!!reason}
      />
      <FloatingDelta testID={`delta-${seat}`} playerId={id} box={plan.delta} />
      {status && <StatusLine seat={seat} box={plan.status} status={status} />}
    </View>
  );
};

export default PanelFace;
