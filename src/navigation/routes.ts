import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  Setup: undefined;
  Table: undefined;
  History: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
