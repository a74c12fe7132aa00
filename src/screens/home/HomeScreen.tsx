import {Text, View} from 'react-native';
import IconButton from '../../components/IconButton';
import Page from '../../components/frames/Page';
import Row from '../../components/Row';
import Screen from '../../components/frames/Screen';
import type {RouteProps} from '../../navigation/routes';
import {common, type} from '../../theme';
import PlayOptions from './PlayOptions';
import TallyMark from './TallyMark';

const ENTRIES = [
  {
    route: 'CardFinder',
    testID: 'home-search',
    icon: 'magnify',
    title: 'Card search',
    subtitle: 'Card text and rulings',
  },
  {
    route: 'Scan',
    testID: 'home-scan',
    icon: 'line-scan',
    title: 'Scan',
    subtitle: 'Look up by camera',
  },
  {
    route: 'Rulebook',
    testID: 'home-rulebook',
    icon: 'book-open-variant',
    title: 'Rulebook',
    subtitle: 'The full rules, offline',
  },
  {
    route: 'Dice',
    testID: 'home-dice',
    icon: 'dice-multiple',
    title: 'Dice',
    subtitle: 'From d4 to d20',
  },
  {
    route: 'History',
    testID: 'home-history',
    icon: 'history',
    title: 'History',
    subtitle: 'Events and past games',
  },
] as const;

const HomeScreen = ({navigation}: RouteProps<'Home'>) => (
  <Screen bare>
    <Page>
      <View style={common.row}>
        <TallyMark />
        <Text
          role="heading"
          maxFontSizeMultiplier={1.2}
          style={[type.display, common.fill]}>
          Tallyward
        </Text>
        <IconButton
          testID="home-settings"
          icon="cog"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <PlayOptions
        onResume={() => navigation.navigate('Table')}
        onNewGame={() => navigation.navigate('Setup')}
      />
      <View style={common.card}>
        {ENTRIES.map(({route, ...entry}) => (
          <Row
            key={route}
            {...entry}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </Page>
  </Screen>
);

export default HomeScreen;
