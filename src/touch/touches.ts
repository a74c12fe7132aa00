import type {Point} from '../geometry';
import {createTapRuns} from './tapRuns';
import type {Surface, TapRun, TapRuns} from './tapRuns';

/** What a control does about one finger after it has landed. */
export interface Finger {
  /** It no longer presses the control, for any reason. */
  onLeave?(): void;
  /** It was lifted while it still pressed. */
  onLift?(): void;
  /** The system or a scroll took the touch. A finger that has this is holding. */
  onTaken?(): void;
}

/** How a control reports what became of a finger. */
export interface Press {
  slideOff(): void;
  lift(): void;
  cancel(): void;
}

/** Knows every finger on the screen, and decides which may act. */
export interface Touches {
  runs: TapRuns;
  /** Calls `begin` only if the finger's owner could see the control. */
  press(point: Point, surfaces: readonly Surface[], begin: () => Finger): Press;
  /** What lay on a surface, or on the whole screen, is gone: its presses end and its runs go stale. */
  retire(surface?: Surface): void;
  /** A surface has begun to scroll, which takes every press on it. */
  scroll(surface: Surface): void;
  /** Their steps stay, whatever becomes of the fingers. */
  endHolds(): void;
  /** Ends every press. The system may yet say that it took a finger. */
  interrupt(): void;
  /** How many fingers are down and how many were just cancelled, with those on no control. */
  count(down: number, lost: number): void;
}

interface Contact {
  run: TapRun;
  surfaces: readonly Surface[];
  finger: Finger;
  pressing: boolean;
  lostWithOthers?: boolean;
}

/** Each control reports its own cancel, so those this close together count as one. */
const AT_ONCE_MS = 50;

export const createTouches = (): Touches => {
  const runs = createTapRuns();
  const contacts = new Set<Contact>();
  let cancelled: Contact[] = [];
  let fingersDown = 0;

  const leave = (contact: Contact): void => {
    if (contact.pressing) {
      contact.pressing = false;
      contact.finger.onLeave?.();
    }
  };
  const end = (contact: Contact): boolean => {
    leave(contact);
    return contacts.delete(contact);
  };
  const take = (contact: Contact): void => {
    if (end(contact)) {
      contact.finger.onTaken?.();
    }
  };
  // One finger is an edge swipe. Several are a phone that gives up at the third finger.
  const settleCancels = (): void => {
    const isLone = cancelled.length === 1 && !cancelled[0].lostWithOthers;
    cancelled.forEach(isLone ? take : end);
    cancelled = [];
  };
  const contactsOn = (surface?: Surface): Contact[] =>
    [...contacts].filter(
      ({surfaces}) => !surface || surfaces.includes(surface),
    );

  return {
    runs,
    press(point, surfaces, begin) {
      const run = runs.land(point, surfaces);
      const finger = run.stale ? {} : begin();
      const contact = {run, surfaces, finger, pressing: true};
      contacts.add(contact);
      return {
        slideOff: () => leave(contact),
        lift() {
          const {pressing} = contact;
          end(contact);
          if (pressing && finger.onLift) {
            runs.act(run, finger.onLift);
          } else {
            runs.prolong(run);
          }
        },
        cancel() {
          leave(contact);
          if (cancelled.push(contact) > 1) {
            return;
          }
          if (fingersDown > 1 || contactsOn().some(one => one !== contact)) {
            setTimeout(settleCancels, AT_ONCE_MS);
          } else {
            settleCancels();
          }
        },
      };
    },
    retire(surface) {
      runs.retire(surface);
      for (const contact of contactsOn(surface)) {
        contact.run.stale = true;
        end(contact);
      }
    },
    scroll: surface => contactsOn(surface).forEach(take),
    endHolds: () =>
      contactsOn()
        .filter(({finger}) => finger.onTaken)
        .forEach(end),
    interrupt: () => contacts.forEach(leave),
    count(down, lost) {
      fingersDown = down;
      contacts.forEach(contact => (contact.lostWithOthers ||= lost > 1));
    },
  };
};
