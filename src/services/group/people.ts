import * as v from 'valibot';
import {cleanName, defaultName} from '../../game/names';
import type {Profile} from '../../game/types';
import {ProfileSchema} from '../games/schemas';
import {fold} from '../text';
import type {Group, Seat} from './schema';

/** Without whatever else a seat or a player holds. */
export const profileOf = (holder: Profile): Profile =>
  v.parse(ProfileSchema, holder);

/** '' where the seat would only be called by its number. */
export const givenName = (typed: string, seat: number): string => {
  const name = cleanName(typed, seat);
  return name === defaultName(seat) ? '' : name;
};

/** Upper case joins ß with ss and ς with σ. U+FE0F only asks for an emoji in colour. */
const nameKey = (name: string): string =>
  fold(name)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\s|\uFE0F/g, '');

export const isSameName = (one: string, other: string): boolean =>
  nameKey(one) === nameKey(other);

/**
 * Which of `people` each seat's name stands for; nobody gets two seats. The exact spelling comes first,
 * and of namesakes the one who already has the seat.
 */
export const identify = (
  people: readonly Profile[],
  seats: readonly Seat[],
): Seat['person'][] => {
  const found: Seat['person'][] = seats.map(() => undefined);
  const match = (fits: (seat: number, person: number) => boolean) =>
    seats.forEach((_, seat) => {
      found[seat] ??= [...people.keys()].find(
        person => fits(seat, person) && !found.includes(person),
      );
    });
  for (const keyOf of [(name: string) => name, nameKey]) {
    const [typed, known] = [seats, people].map(list =>
      list.map(({name}) => keyOf(name)),
    );
    const isNamed = (seat: number, person: number) =>
      typed[seat] === known[person];
    match(
      (seat, person) => seats[seat].person === person && isNamed(seat, person),
    );
    match(isNamed);
  }
  return found;
};

/**
 * Takes the names at the table as fully typed. A new name is remembered with all that its seat has; a
 * known one gains only what was chosen there.
 */
export const settle = (
  group: Group,
  isDue: (seat: number) => boolean = () => true,
): Group => {
  const people: Profile[] = [...group.people];
  const found = identify(people, group.profiles.slice(0, group.playerCount));
  const profiles = group.profiles.map((seat, index) => {
    if (index >= group.playerCount || !seat.name || !isDue(index)) {
      return seat;
    }
    const {name, chosen = []} = seat;
    const profile = profileOf(seat);
    const person = found[index] ?? people.length;
    people[person] = {
      ...(people[person] ?? profile),
      ...Object.fromEntries(chosen.map(field => [field, profile[field]])),
      name,
    };
    return {...profile, person};
  });
  return {...group, people, profiles};
};
