import type {Size} from '../../../geometry';
import {requireSession} from '../../../state/gameStore';
import {useStores} from '../../../state/hooks';
import {currentDraft, lacksController} from '../../amount/requests';
import type {AmountRequest} from '../../amount/requests';
import {useOverlays} from '../overlays';
import {planPad} from './padPlan';

/** Asks for an amount in the panel itself, or on the full pad where the panel cannot. */
export const useAsk = (
  seat: number,
  panel: Size,
): ((request: AmountRequest) => void) => {
  const {games} = useStores();
  const {setPad, openSheet} = useOverlays();
  return request => {
    const {tallies} = requireSession(games.getState());
    const needsMore =
      !request.step && lacksController(tallies, currentDraft(tallies, request));
    if (planPad(panel) && !needsMore) {
      setPad(seat, request);
    } else {
      openSheet({seat, request});
    }
  };
};
