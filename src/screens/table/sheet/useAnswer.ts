import {useStores} from '../../../state/hooks';
import type {AmountRequest} from './amountRequests';

/** Applies an amount as one event, and closes the sheet. */
export const useAnswer = (
  onClose: () => void,
): ((request: AmountRequest, amount: number) => void) => {
  const {games, tick} = useStores();
  return (request, amount) => {
    games.dispatch(request.toMove(amount));
    tick();
    onClose();
  };
};
