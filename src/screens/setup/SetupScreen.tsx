import {useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {ScrollView} from 'react-native';
import Button from '../../components/Button';
import Choice from '../../components/Choice';
import Dialog from '../../components/Dialog';
import Field from '../../components/Field';
import Grid from '../../components/Grid';
import Group from '../../components/Group';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import {FORMAT_NAMES} from '../../components/wording';
import {findLayout} from '../../game/layouts';
import {
  FORMAT_LIFE,
  MAX_STARTING_LIFE,
  parseStartingLife,
} from '../../game/setup';
import {FORMATS} from '../../game/types';
import type {Format} from '../../game/types';
import type {RouteProps} from '../../navigation/routes';
import {useBackAction} from '../../navigation/useBackAction';
import {activeGame} from '../../state/gameStore';
import {useStores} from '../../state/hooks';
import {colors, space} from '../../theme';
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

  return (
    <>
      <Screen>
        <Page ref={page}>
          <Group label="Format">
            <Grid columns={2}>
              {FORMATS.map(option => (
                <Choice
                  key={option}
                  testID={`setup-format-${option}`}
                  label={FORMAT_NAMES[option]}
                  detail={
                    option === 'custom'
                      ? 'Any life'
                      : `${FORMAT_LIFE[option]} life`
                  }
                  selected={option === format}
                  onPress={() => {
                    setFormat(option);
                    setLife(lifeFor(option));
                  }}
                />
              ))}
            </Grid>
          </Group>
          <Group label="Starting life">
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
          </Group>
          <SeatOptions />
        </Page>
        <View style={styles.footer}>
          <Button
            testID="setup-start"
            tone="primary"
            icon="play"
            label="Start"
            onPress={() => start()}
          />
        </View>
      </Screen>
      {asking && (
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
      )}
    </>
  );
};

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});

export default SetupScreen;
