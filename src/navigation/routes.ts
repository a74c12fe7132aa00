import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Setup} from '../game/types';
import type {CardRef} from '../state/cards';

export type Routes = {
  Home: undefined;
  Setup: Pick<Setup, 'format' | 'startingLife'> | undefined;
  Table: undefined;
  History: undefined;
  PastGame: {gameKey: string};
  Dice: undefined;
  Rulebook: undefined;
  RuleChapter: {number: string; title: string};
  RulePart: {id: string; title: string; passageIndex?: number};
  Settings: undefined;
  Privacy: undefined;
  /** `pickFor` is the player who is choosing artwork. */
  CardFinder: {pickFor: string} | undefined;
  Card: {ref: CardRef; pickFor?: string};
  Scan: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
