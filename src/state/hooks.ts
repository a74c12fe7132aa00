import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {Player, Session} from '../game/types';
import {requireSession} from './gameStore';
import type {Stores} from './stores';

export const StoresContext = createContext<Stores | undefined>(undefined);

export const useStores = (): Stores => {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores was called outside <App>');
  }
  return stores;
};

export const useSession = <T>(select: (session: Session) => T): T =>
  useStore(useStores().games, state => select(requireSession(state)));

export const usePlayers = (): readonly Player[] =>
  useSession(({game}) => game.players);
