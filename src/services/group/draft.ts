import {shareColors} from './colors';
import {givenName, identify, isSameName, profileOf, settle} from './people';
import type {Draft, Group, Seat} from './schema';

/** Someone new to a seat has no colour yet. */
type Arrival = Omit<Seat, 'color'> & {from: number; color?: string};

export interface Entrant extends Seat {
  /** Their seat in the last game. */
  from: number;
}

export const draftOf = ({draft, playerCount, layout, profiles}: Group): Draft =>
  draft ?? {playerCount, layout, places: profiles.map((_, from) => ({from}))};

export const withDraft = (group: Group, changes: Partial<Draft>): Group => ({
  ...group,
  draft: {...draftOf(group), ...changes},
});

const entrantsAt = (group: Group, places: Draft['places']): Entrant[] => {
  const {people, profiles} = settle(group);
  const seats = places.map(({from, name = profiles[from].name}) => ({
    ...profiles[from],
    from,
    name,
  }));
  const arrivals = identify(people, seats).map((person, seat): Arrival => {
    const {from, name} = seats[seat];
    if (person !== undefined) {
      return {...people[person], from, name, person};
    }
    const formerName = profiles[from].name;
    return !formerName || isSameName(formerName, name)
      ? {...seats[seat], person}
      : {from, name, partner: false};
  });
  // Whoever joined the group first keeps a colour that two have, wherever they sit.
  const rank = ({person, from}: Arrival) => person ?? people.length + from;
  const ranked = [...arrivals].sort((one, other) => rank(one) - rank(other));
  const colors = shareColors(
    ranked.map(({color}) => color),
    [...people, ...profiles],
  );
  return arrivals.map(one => ({...one, color: colors[ranked.indexOf(one)]}));
};

/** Who would play if the game began now. It is worked out afresh, so that half a name changes nobody. */
export const lineUp = (group: Group): Entrant[] => {
  const {places, playerCount} = draftOf(group);
  return entrantsAt(group, places.slice(0, playerCount));
};

/** The line-up, then the seats not in use, which keep nobody out of it. */
const allSeats = (group: Group): Entrant[] => {
  const playing = lineUp(group);
  return draftOf(group).places.map(
    (place, seat) => playing[seat] ?? entrantsAt(group, [place])[0],
  );
};

export const rename = (group: Group, seat: number, typed: string): Group =>
  withDraft(group, {
    places: draftOf(group).places.map((place, index) =>
      index === seat ? {...place, name: givenName(typed, seat)} : place,
    ),
  });

export const swapSeats = (group: Group, one: number, other: number): Group => {
  const places = [...draftOf(group).places];
  [places[one], places[other]] = [places[other], places[one]];
  return withDraft(group, {places});
};

/** A different number of players starts from its usual layout. A seat whose player has since moved comes back unnamed. */
export const resize = (group: Group, playerCount: number): Group => {
  const was = draftOf(group);
  const seats = allSeats(group);
  const playing = seats.slice(0, was.playerCount);
  const added = seats.slice(was.playerCount, playerCount);
  const hasMoved = ({name, person}: Seat) =>
    name &&
    playing.some(one => one.person === person && isSameName(one.name, name));
  return withDraft(group, {
    playerCount,
    layout: playerCount === was.playerCount ? was.layout : undefined,
    places: was.places.map((place, seat) =>
      added.includes(seats[seat]) && hasMoved(seats[seat])
        ? {...place, name: ''}
        : place,
    ),
  });
};

/** The group once its draft is carried out. */
export const sitDown = (group: Group): Group => {
  const {playerCount, layout} = draftOf(group);
  return {
    ...settle(group),
    playerCount,
    layout,
    profiles: allSeats(group).map(seat => ({
      ...profileOf(seat),
      person: seat.person,
    })),
    draft: undefined,
  };
};
