import {Text, View} from 'react-native';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import type {RouteProps} from '../../navigation/routes';
import {common, type} from '../../theme';
import PlayOptions from './PlayOptions';
import TallyMark from './TallyMark';

const ENTRIES = [
  {
    route: 'History',
    testID: 'home-history',
    icon: 'history',
    title: 'History',
    subtitle: 'This game and past games',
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
