import {useMemo} from 'react';
import {cellOf, commanderKey} from '../../../game/gauges';
import type {Player} from '../../../game/types';
import {cellsOf} from '../../../geometry';
import type {Box} from '../../../geometry';
import {useSession} from '../../../state/hooks';
import {TOUCH} from '../../../theme';
import KeyArea from '../../../touch/KeyArea';
import type {Attacker} from '../../../wording/attackers';
import {hitRequest} from '../../amount/requests';
import type {AmountRequest} from '../../amount/requests';
import {panelStyles} from './panelStyles';
import Tile from './Tile';

interface TilesProps {
  player: Player;
  area: Box;
  /** One for each owner. */
  cells: Box[];
  owners: Attacker[][];
  playingIds: string[];
  onAsk: (request: AmountRequest) => void;
}

/** Partners split their owner's cell where each half is thumb-sized, and otherwise share it. */
const Tiles = ({
  player,
  area,
  cells,
  owners,
  playingIds,
  onAsk,
}: TilesProps) => {
  const damage = useSession(({tallies}) => tallies[player.id].commanderDamage);
  const tiles = useMemo(
    () =>
      owners.flatMap((commanders, index) => {
        const cell = cells[index];
        const groups =
          cell.width >= commanders.length * TOUCH
            ? commanders.map(one => [one])
            : [commanders];
        const within = {
          ...cell,
          left: cell.left - area.left,
          top: cell.top - area.top,
        };
        return cellsOf(within, groups.length, 1).map((box, part) => {
          const attackers = groups[part];
          const request = hitRequest(
            cellOf(player.id, attackers[0].commander),
            attackers.length > 1,
          );
          return {box, attackers, onPress: () => onAsk(request)};
        });
      }),
    [player, area, cells, owners, onAsk],
  );
  return (
    <KeyArea keys={tiles} style={[panelStyles.placed, area]}>
      {tiles.map(tile => {
        const [first, second] = tile.attackers.map(({commander}) =>
          commanderKey(commander),
        );
        return (
          <Tile
            key={first}
            {...tile}
            player={player}
            first={damage[first]}
            second={damage[second]}
            dimmed={!playingIds.includes(tile.attackers[0].owner.id)}
          />
        );
      })}
    </KeyArea>
  );
};

export default Tiles;
