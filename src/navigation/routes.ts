import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  Setup: undefined;
  Table: undefined;
  History: undefined;
  PastGame: {gameKey: string};
  Dice: undefined;
  Rulebook: undefined;
  RuleChapter: {number: string; title: string};
  RulePart: {id: string; title: string; passageIndex?: number};
  Settings: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
