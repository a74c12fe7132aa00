import type {Setup} from '../game/types';
import {findLayout} from '../seating/layouts';
import {sitDown} from '../services/group/draft';
import {profileOf} from '../services/group/people';
import type {Group} from '../services/group/schema';
import type {Stores} from './stores';

/** Starts a game for a group as it was arranged on New game. */
export const startGame = (
  {games, group}: Stores,
  arranged: Group,
  rules: Pick<Setup, 'format' | 'startingLife'>,
  current?: 'finish' | 'discard',
): void => {
  group.update(sitDown(arranged));
  const {playerCount, layout, profiles} = group.getState();
  games.start(
    {
      ...rules,
      layout: findLayout(playerCount, layout).id,
      players: profiles.slice(0, playerCount).map(profileOf),
    },
    current,
  );
};
