import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import type {NavigationContainerRef, Theme} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {Ref} from 'react';
import HomeScreen from '../screens/home/HomeScreen';
import TableScreen from '../screens/table/TableScreen';
import {colors} from '../theme';
import {onFirstUse} from '../components/onFirstUse';
import type {Routes} from './routes';

export interface ScreenStackProps {
  /** Lets an entry point pass on a back button that React Native does not hear. */
  navigationRef?: Ref<NavigationContainerRef<Routes>>;
}

const SetupScreen = onFirstUse(() => import('../screens/setup/SetupScreen'));
const HistoryScreen = onFirstUse(
  () => import('../screens/history/HistoryScreen'),
);

const PastGameScreen = onFirstUse(
  () => import('../screens/history/PastGameScreen'),
);
const DiceScreen = onFirstUse(() => import('../screens/dice/DiceScreen'));
const RulebookScreen = onFirstUse(
  () => import('../screens/rulebook/RulebookScreen'),
);
const ChapterScreen = onFirstUse(
  () => import('../screens/rulebook/ChapterScreen'),
);
const PartScreen = onFirstUse(() => import('../screens/rulebook/PartScreen'));
const PreferencesScreen = onFirstUse(
  () => import('../screens/settings/PreferencesScreen'),
);
const CardFinderScreen = onFirstUse(
  () => import('../screens/cards/CardFinderScreen'),
);
const CardScreen = onFirstUse(() => import('../screens/cards/CardScreen'));
const ScanScreen = onFirstUse(() => import('../screens/scan/ScanScreen'));

const titled = ({route}: {route: {params: {title: string}}}) => ({
  title: route.params.title,
});

const Stack = createNativeStackNavigator<Routes>();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.ground,
    card: colors.ground,
    text: colors.text,
    border: colors.border,
  },
};

const EVERY_SCREEN: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTintColor: colors.text,
};

const TABLE: NativeStackNavigationOptions = {
  title: 'Game',
  headerShown: false,
  gestureEnabled: false,
  animation: 'none',
  autoHideHomeIndicator: true,
  contentStyle: {backgroundColor: colors.table},
};

const ScreenStack = ({navigationRef}: ScreenStackProps) => (
  <NavigationContainer
    ref={navigationRef}
    theme={THEME}
    documentTitle={{enabled: false}}>
    <Stack.Navigator screenOptions={EVERY_SCREEN}>
      <Stack.Screen
        name="Home"
        component={HomeScreen}
        options={{headerShown: false}}
      />
      <Stack.Screen
        name="Setup"
        component={SetupScreen}
        options={{title: 'New game'}}
      />
      <Stack.Screen name="Table" component={TableScreen} options={TABLE} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen
        name="PastGame"
        component={PastGameScreen}
        options={{title: 'Past game'}}
      />
      <Stack.Screen name="Dice" component={DiceScreen} />
      <Stack.Screen name="Rulebook" component={RulebookScreen} />
      <Stack.Screen
        name="RuleChapter"
        component={ChapterScreen}
        options={titled}
      />
      <Stack.Screen name="RulePart" component={PartScreen} options={titled} />
      <Stack.Screen name="Settings" component={PreferencesScreen} />
      <Stack.Screen
        name="CardFinder"
        component={CardFinderScreen}
        options={({route}) => ({
          title: route.params ? 'Choose artwork' : 'Card search',
        })}
      />
      <Stack.Screen name="Card" component={CardScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />
    </Stack.Navigator>
  </NavigationContainer>
);

export default ScreenStack;
