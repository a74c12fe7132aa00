import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import type {ScrollView} from 'react-native';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Footer from '../../components/frames/Footer';
import FormatChoices from '../../components/FormatChoices';
import Section from '../../components/frames/Section';
import Page from '../../components/frames/Page';
import Screen from '../../components/frames/Screen';
import {
  FORMAT_LIFE,
  MAX_STARTING_LIFE,
  parseStartingLife,
} from '../../game/setup';
import type {Format, Session} from '../../game/types';
import type {RouteProps} from '../../navigation/routes';
import {useBackAction} from '../../navigation/useBackAction';
import {groupOf} from '../../services/group/follow';
import type {Group} from '../../services/group/schema';
import {activeGame} from '../../state/gameStore';
import {useStores} from '../../state/hooks';
import {startGame} from '../../state/startGame';
import ActiveGameDialog from './ActiveGameDialog';
import SeatOptions from './SeatOptions';

const SetupScreen = ({navigation, route: {params}}: RouteProps<'Setup'>) => {
  const stores = useStores();
  const {games, settings} = stores;
  const [group, setGroup] = useState(() => {
    const {session} = games.getState();
    const saved = stores.group.getState();
    return params && session ? groupOf(saved, session.game) : saved;
  });
  const [format, setFormat] = useState(
    params?.format ?? settings.getState().defaultFormat,
  );
  const [customLife, setCustomLife] = useState(
    params && params.startingLife !== FORMAT_LIFE[params.format]
      ? String(params.startingLife)
      : '',
  );
  const lifeFor = (option: Format) =>
    String(
      option === 'custom'
        ? customLife || group.customLife
        : FORMAT_LIFE[option],
    );
  const [life, setLife] = useState(customLife || lifeFor(format));
  const [askingAbout, setAskingAbout] = useState<Session>();
  const page = useRef<ScrollView>(null);
  const startingLife = parseStartingLife(life);

  const stopAsking = () => setAskingAbout(undefined);
  useBackAction(!!askingAbout, stopAsking);

  // Saved at once, so that leaving the screen loses nothing.
  const arrange = (arranged: Group) => {
    setGroup(arranged);
    stores.group.update(arranged);
  };

  const start = (current?: 'finish' | 'discard') => {
    // A second tap can land while the screen is on its way out.
    if (!navigation.isFocused()) {
      return;
    }
    Keyboard.dismiss();
    if (startingLife === undefined) {
      page.current?.scrollTo({y: 0});
    } else if (activeGame(games.getState()) && !current) {
      setAskingAbout(games.getState().session);
    } else {
      startGame(stores, group, {format, startingLife}, current);
      navigation.replace('Table');
    }
  };

  const question = askingAbout && (
    <ActiveGameDialog
      session={askingAbout}
      onAnswer={start}
      onCancel={stopAsking}
    />
  );

  return (
    <Screen dialog={question}>
      <Page ref={page}>
        <Section label="Format">
          <FormatChoices
            testID="setup-format"
            selected={format}
            onSelect={option => {
              setFormat(option);
              setLife(lifeFor(option));
            }}
          />
        </Section>
        <Section label="Starting life">
          <Field
            testID="setup-life"
            label="Starting life"
            inputMode="numeric"
            selectTextOnFocus
            value={life}
            onChangeText={typed => {
              setLife(typed);
              setCustomLife(typed);
            }}
            error={
              startingLife === undefined
                ? `Enter a whole number from 1 to ${MAX_STARTING_LIFE}.`
                : undefined
            }
          />
        </Section>
        <SeatOptions group={group} onChange={arrange} />
      </Page>
      <Footer>
        <Button
          testID="setup-start"
          tone="primary"
          icon="play"
          label="Start"
          onPress={() => start()}
        />
      </Footer>
    </Screen>
  );
};

export default SetupScreen;
