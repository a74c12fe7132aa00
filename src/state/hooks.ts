import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {Player, Session} from '../game/types';
import type {Stores} from './stores';

export const StoresContext = createContext<Stores | undefined>(undefined);

export const useStores = (): Stores => {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores was called outside <App>');
  }
  return stores;
};

/** For the parts of the Table, which is only shown while there is a game. */
export const useSession = <T>(select: (session: Session) => T): T =>
  useStore(useStores().games, ({session}) => {
    if (!session) {
      throw new Error('There is no game to show');
    }
    return select(session);
  });

export const usePlayers = (): readonly Player[] =>
  useSession(({game}) => game.players);
