import {createContext} from 'react';
import {useStore} from 'zustand';
import type {Player, Session} from '../game/types';
import {useProvided} from '../hooks/useProvided';
import {requireSession} from './gameStore';
import type {Stores} from './stores';

export const StoresContext = createContext<Stores | undefined>(undefined);

export const useStores = (): Stores =>
  useProvided(StoresContext, 'useStores was called outside <App>');

export const useSession = <T>(select: (session: Session) => T): T =>
  useStore(useStores().games, state => select(requireSession(state)));

export const usePlayers = (): readonly Player[] =>
  useSession(({game}) => game.players);
