import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import type {ScrollView} from 'react-native';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Field from '../../components/Field';
import Footer from '../../components/Footer';
import FormatChoices from '../../components/FormatChoices';
import Section from '../../components/Section';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import {findLayout} from '../../seating/layouts';
import {
  FORMAT_LIFE,
  MAX_STARTING_LIFE,
  parseStartingLife,
} from '../../game/setup';
import type {Format} from '../../game/types';
import type {RouteProps} from '../../navigation/routes';
import {useBackAction} from '../../navigation/useBackAction';
import {activeGame} from '../../state/gameStore';
import {useStores} from '../../state/hooks';
import SeatOptions from './SeatOptions';

const SetupScreen = ({navigation}: RouteProps<'Setup'>) => {
  const {games, group, settings} = useStores();
  const lifeFor = (format: Format) =>
    String(
      format === 'custom' ? group.getState().customLife : FORMAT_LIFE[format],
    );
  const [format, setFormat] = useState(settings.getState().defaultFormat);
  const [life, setLife] = useState(lifeFor(format));
  const [asking, setAsking] = useState(false);
  const page = useRef<ScrollView>(null);
  const startingLife = parseStartingLife(life);

  useBackAction(asking, () => setAsking(false));

  const start = (current?: 'finish' | 'discard') => {
    // A second tap can land while the screen is on its way out.
    if (!navigation.isFocused()) {
      return;
    }
    Keyboard.dismiss();
    if (startingLife === undefined) {
      page.current?.scrollTo({y: 0});
    } else if (activeGame(games.getState()) && !current) {
      setAsking(true);
    } else {
      const {playerCount, layout, profiles} = group.getState();
      games.start(
        {
          format,
          startingLife,
          layout: findLayout(playerCount, layout).id,
          players: profiles.slice(0, playerCount),
        },
        current,
      );
      navigation.replace('Table');
    }
  };

  const question = (
    <Dialog
      title="A game is still going"
      message="Finish it to keep it among your past games, or discard it for good."
      onCancel={() => setAsking(false)}>
      <Button
        testID="confirm-yes"
        tone="primary"
        label="Finish it and start"
        onPress={() => start('finish')}
      />
      <Button
        testID="confirm-discard"
        tone="danger"
        label="Discard it and start"
        onPress={() => start('discard')}
      />
    </Dialog>
  );

  return (
    <Screen dialog={asking && question}>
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
            onChangeText={setLife}
            error={
              startingLife === undefined
                ? `Enter a whole number from 1 to ${MAX_STARTING_LIFE}.`
                : undefined
            }
          />
        </Section>
        <SeatOptions />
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
