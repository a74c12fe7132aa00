import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import type {NavigationContainerRef, Theme} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ReactNode, Ref} from 'react';
import CardFinderScreen from '../screens/cards/CardFinderScreen';
import CardScreen from '../screens/cards/CardScreen';
import DiceScreen from '../screens/dice/DiceScreen';
import HistoryScreen from '../screens/history/HistoryScreen';
import PastGameScreen from '../screens/history/PastGameScreen';
import HomeScreen from '../screens/home/HomeScreen';
import ChapterScreen from '../screens/rulebook/ChapterScreen';
import PartScreen from '../screens/rulebook/PartScreen';
import RulebookScreen from '../screens/rulebook/RulebookScreen';
import ScanScreen from '../screens/scan/ScanScreen';
import AppSettingsScreen from '../screens/settings/AppSettingsScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import SetupScreen from '../screens/setup/SetupScreen';
import TableScreen from '../screens/table/TableScreen';
import {nameOf} from '../state/cards';
import {colors} from '../theme';
import {useTouchScope} from '../touch/context';
import FocusLayer from './FocusLayer';
import type {Routes} from './routes';

export interface ScreenStackProps {
  /** Lets an entry point pass on a back button that React Native does not hear. */
  navigationRef?: Ref<NavigationContainerRef<Routes>>;
}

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

const inLayer = ({children}: {children: ReactNode}) => (
  <FocusLayer>{children}</FocusLayer>
);

const ScreenStack = ({navigationRef}: ScreenStackProps) => {
  const {touches} = useTouchScope();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      onStateChange={() => touches.retire()}
      documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={EVERY_SCREEN} screenLayout={inLayer}>
        <Stack.Screen
          name="Home"
          getComponent={() => HomeScreen}
          options={{headerShown: false}}
        />
        <Stack.Screen
          name="Setup"
          getComponent={() => SetupScreen}
          options={{title: 'New game'}}
        />
        <Stack.Screen
          name="Table"
          getComponent={() => TableScreen}
          options={TABLE}
        />
        <Stack.Screen name="History" getComponent={() => HistoryScreen} />
        <Stack.Screen
          name="PastGame"
          getComponent={() => PastGameScreen}
          options={{title: 'Past game'}}
        />
        <Stack.Screen name="Dice" getComponent={() => DiceScreen} />
        <Stack.Screen name="Rulebook" getComponent={() => RulebookScreen} />
        <Stack.Screen
          name="RuleChapter"
          getComponent={() => ChapterScreen}
          options={titled}
        />
        <Stack.Screen
          name="RulePart"
          getComponent={() => PartScreen}
          options={titled}
        />
        <Stack.Screen name="Settings" getComponent={() => AppSettingsScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen
          name="CardFinder"
          getComponent={() => CardFinderScreen}
          options={({route}) => ({
            title: route.params ? 'Choose artwork' : 'Card search',
          })}
        />
        <Stack.Screen
          name="Card"
          getComponent={() => CardScreen}
          options={({route}) => ({title: nameOf(route.params.ref)})}
        />
        <Stack.Screen name="Scan" getComponent={() => ScanScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default ScreenStack;
