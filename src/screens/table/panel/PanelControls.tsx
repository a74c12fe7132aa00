import type {ViewStyle} from 'react-native';
import type {Player} from '../../../game/types';
import type {Size} from '../../../geometry';
import type {Attacker} from '../../../wording/attackers';
import type {ControlPlan} from './controlPlan';
import LoseButton from './LoseButton';
import SheetButton from './SheetButton';
import Tiles from './Tiles';
import {useAsk} from './useAsk';

interface PanelControlsProps {
  player: Player;
  size: Size;
  plan: ControlPlan;
  /** Commanders by owner. */
  opponents: Attacker[][];
  /** The player's own, once they have dealt this player damage. */
  own: Attacker[][];
  playingIds: string[];
  tint?: ViewStyle;
}

const PanelControls = ({
  player,
  size,
  plan,
  opponents,
  own,
  playingIds,
  tint,
}: PanelControlsProps) => {
  const ask = useAsk(player.seat, size);
  const tiles = {player, playingIds, onAsk: ask};
  return (
    <>
      {plan.tiles && <Tiles {...tiles} {...plan.tiles} owners={opponents} />}
      {plan.own && (
        <Tiles {...tiles} area={plan.own} cells={[plan.own]} owners={own} />
      )}
      <SheetButton
        player={player}
        box={plan.sheet}
        tint={tint}
        untiled={[...(plan.tiles ? [] : opponents), ...(plan.own ? [] : own)]}
      />
      {plan.lose && (
        <LoseButton player={player} box={plan.lose} tint={tint} onAsk={ask} />
      )}
    </>
  );
};

export default PanelControls;
