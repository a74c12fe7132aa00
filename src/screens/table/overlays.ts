import {createContext} from 'react';
import {createStore, useStore} from 'zustand';
import type {StoreApi} from 'zustand';
import {overlap} from '../../geometry';
import type {Box} from '../../geometry';
import {useProvided} from '../../hooks/useProvided';
import type {Place, Seating} from '../../seating/places';
import {sheetPlaces, typingPlace} from '../../seating/sheetPlaces';
import {stepBack} from '../amount/requests';
import type {AmountRequest} from '../amount/requests';

export interface SheetRequest {
  seat: number;
  /** Shows the full pad in place of the tabs. */
  request?: AmountRequest;
  /** Where Back goes from the full pad. Without this, it closes the sheet. */
  from?: 'tabs' | 'pad';
  /** The panel has no tiles, so the sheet is where its hits are entered. */
  damageFirst?: boolean;
  typing?: boolean;
}

export interface OpenSheet extends SheetRequest {
  /** Which of the seat's `sheetPlaces` it took. */
  choice: number;
}

/** All that lies over the panels. None of it is saved. */
export interface OverlayState {
  seating: Seating;
  area: Box;
  /** By seat. */
  pads: Partial<Record<number, AmountRequest>>;
  sheets: OpenSheet[];
  menu?: 'menu' | 'reset' | 'end';
  /** A seat whose sheet found no room beside another's. */
  waitingSeat?: number;
  firstSeat?: number;
}

export interface Overlays extends StoreApi<OverlayState> {
  /** Opens, changes or closes the pad in a panel. */
  setPad(seat: number, request?: AmountRequest): void;
  openSheet(sheet: SheetRequest): void;
  editSheet(seat: number, changes: Partial<SheetRequest>): void;
  closeSheet(seat: number): void;
  backInSheet(sheet: OpenSheet): void;
  setMenu(menu?: OverlayState['menu']): void;
  /** The system's Back: one step back in whatever is open, or else the menu. */
  back(): void;
  closeAll(): void;
}

const NOTHING_OPEN = {
  pads: {},
  sheets: [],
  menu: undefined,
  waitingSeat: undefined,
  firstSeat: undefined,
};

const restingPlace = (
  {seating, area}: OverlayState,
  sheet: OpenSheet,
): Place => {
  const places = sheetPlaces(seating, area, sheet.seat);
  return places[sheet.choice] ?? places[0];
};

export const placeOf = (state: OverlayState, sheet: OpenSheet): Place =>
  sheet.typing ? typingPlace(state.area) : restingPlace(state, sheet);

export const isDimmed = (state: OverlayState, seat: number): boolean =>
  state.sheets.some(sheet =>
    overlap(placeOf(state, sheet).box, state.seating.seats[seat].box),
  );

export const createOverlays = (seating: Seating, area: Box): Overlays => {
  const store = createStore<OverlayState>(() => ({
    seating,
    area,
    ...NOTHING_OPEN,
  }));
  // Seats, by when each last opened a pad or a sheet.
  let newestFirst: number[] = [];
  const overlays: Overlays = {
    ...store,
    setPad(seat, request) {
      newestFirst = [seat, ...newestFirst.filter(other => other !== seat)];
      store.setState(({pads}) => ({pads: {...pads, [seat]: request}}));
    },
    openSheet(sheet) {
      const state = store.getState();
      const choice = sheetPlaces(
        state.seating,
        state.area,
        sheet.seat,
      ).findIndex(({box}) =>
        state.sheets.every(
          other =>
            other.seat !== sheet.seat &&
            !overlap(box, restingPlace(state, other).box),
        ),
      );
      store.setState(
        choice < 0
          ? {waitingSeat: sheet.seat}
          : {sheets: [...state.sheets, {...sheet, choice}]},
      );
      overlays.setPad(sheet.seat);
    },
    editSheet: (seat, changes) =>
      store.setState(({sheets}) => ({
        sheets: sheets.map(sheet =>
          // There is one keyboard.
          sheet.seat === seat
            ? {...sheet, ...changes}
            : changes.typing
              ? {...sheet, typing: false}
              : sheet,
        ),
      })),
    closeSheet: seat =>
      store.setState(({sheets}) => ({
        sheets: sheets.filter(sheet => sheet.seat !== seat),
        waitingSeat: undefined,
      })),
    backInSheet({seat, request, from}) {
      const earlier = request && stepBack(request);
      // A pad in the panel has already asked which partner.
      if (earlier && !(from === 'pad' && earlier.step)) {
        overlays.editSheet(seat, {request: earlier});
      } else if (request && from === 'tabs') {
        overlays.editSheet(seat, {request: undefined});
      } else {
        overlays.closeSheet(seat);
        overlays.setPad(seat, from === 'pad' ? request : undefined);
      }
    },
    setMenu: menu => store.setState({menu}),
    back() {
      const {menu, sheets, pads} = store.getState();
      const sheetOf = (seat: number) =>
        sheets.find(sheet => sheet.seat === seat);
      const [seat] = newestFirst.filter(one => sheetOf(one) ?? pads[one]);
      const [sheet, pad] = [sheetOf(seat), pads[seat]];
      if (menu) {
        overlays.setMenu(menu === 'menu' ? undefined : 'menu');
      } else if (sheet) {
        overlays.backInSheet(sheet);
      } else if (pad) {
        overlays.setPad(seat, stepBack(pad));
      } else {
        overlays.setMenu('menu');
      }
    },
    closeAll: () => store.setState(NOTHING_OPEN),
  };
  return overlays;
};

export const OverlaysContext = createContext<Overlays | undefined>(undefined);

export const useOverlays = (): Overlays =>
  useProvided(OverlaysContext, 'useOverlays was called outside the Table');

export const useOverlay = <T>(select: (state: OverlayState) => T): T =>
  useStore(useOverlays(), select);
