import Screen from '../../components/Screen';
import CurrentLog from './CurrentLog';

const HistoryScreen = () => (
  <Screen>
    <CurrentLog />
  </Screen>
);

export default HistoryScreen;
