import {useState} from 'react';
import {Text, View} from 'react-native';
import {createStore, useStore} from 'zustand';
import Button from '../../components/Button';
import Choice from '../../components/Choice';
import Footer from '../../components/frames/Footer';
import Grid from '../../components/frames/Grid';
import Section from '../../components/frames/Section';
import Page from '../../components/frames/Page';
import PlayerChoices from '../../components/players/PlayerChoices';
import Screen from '../../components/frames/Screen';
import Stepper from '../../components/Stepper';
import type {Steppable} from '../../touch/hold';
import {clamp} from '../../clamp';
import {DIE_SIDES, MAX_DICE, rollDice, sumOf} from '../../game/dice';
import type {Roll} from '../../game/moves';
import {activeGame} from '../../state/gameStore';
import {useStores} from '../../state/hooks';
import {common, type} from '../../theme';
import {announce} from '../../touch/screenReader';
import DiceTray from './DiceTray';

const useDiceCount = (): [number, Steppable] => {
  const [count] = useState(() => createStore(() => 1));
  return [
    useStore(count),
    {
      read: count.getState,
      step(by) {
        const before = count.getState();
        count.setState(clamp(before + by, 1, MAX_DICE));
        return count.getState() !== before;
      },
      takeBack: by => count.setState(now => clamp(now - by, 1, MAX_DICE)),
    },
  ];
};

const DiceScreen = () => {
  const {device, games, tick} = useStores();
  const players = useStore(games, state => activeGame(state)?.players);
  const [sides, setSides] = useState(20);
  const [count, countSteps] = useDiceCount();
  const [playerId, setPlayerId] = useState<string>();
  const [latest, setLatest] = useState<{serial: number; roll?: Roll}>({
    serial: 0,
  });

  const throwDice = () => {
    const roll = {
      playerId,
      diceSides: sides,
      diceResults: rollDice(sides, count, device.randomBytes),
    };
    setLatest(({serial}) => ({serial: serial + 1, roll}));
    games.dispatch({type: 'dice', ...roll});
    tick();
    announce(`${roll.diceResults.join(', ')}. Sum ${sumOf(roll.diceResults)}`);
  };

  return (
    <Screen>
      <DiceTray key={latest.serial} roll={latest.roll} />
      <Page>
        <View style={common.stack}>
          <Grid columns={3}>
            {DIE_SIDES.map(option => (
              <Choice
                key={option}
                testID={`dice-sides-${option}`}
                label={`d${option}`}
                selected={option === sides}
                onPress={() => setSides(option)}
              />
            ))}
          </Grid>
          <View style={common.row}>
            <Text style={[type.body, common.fill]}>Number of dice</Text>
            <Stepper
              testID="dice-count"
              label="Number of dice"
              value={count}
              target={countSteps}
            />
          </View>
        </View>
        {players && (
          <Section label="Log the roll for">
            <View style={common.wrap}>
              <PlayerChoices
                testID="dice-player"
                players={players}
                nobody="The table"
                selectedId={playerId}
                onSelect={setPlayerId}
              />
            </View>
          </Section>
        )}
      </Page>
      <Footer>
        <Button
          testID="dice-roll"
          tone="primary"
          icon="dice-multiple"
          label={`Roll ${count}d${sides}`}
          onPress={throwDice}
        />
      </Footer>
    </Screen>
  );
};

export default DiceScreen;
