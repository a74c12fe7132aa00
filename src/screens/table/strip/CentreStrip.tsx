import {useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {describeEntry} from '../../../wording/describeEntry';
import Icon from '../../../components/Icon';
import {placeStyle, seenSize} from '../../../seating/places';
import type {Place} from '../../../seating/places';
import Tappable from '../../../components/Tappable';
import {nextRedo, nextUndo} from '../../../game/undo';
import {activeGame} from '../../../state/gameStore';
import {useSession, useStores} from '../../../state/hooks';
import {TOUCH, colors, common, radius} from '../../../theme';
import {useTouchScope} from '../../../touch/context';
import DeclareOffer from './DeclareOffer';
import StripMessage from './StripMessage';
import type {Message} from './StripMessage';

interface CentreStripProps {
  place: Place;
  onOpenMenu: () => void;
}

const MESSAGE_MS = 2500;
const DIRECTIONS = {
  undo: {next: nextUndo, done: 'Undid'},
  redo: {next: nextRedo, done: 'Redid'},
};

const CentreStrip = ({place, onOpenMenu}: CentreStripProps) => {
  const {games, tick} = useStores();
  const {touches} = useTouchScope();
  const canUndo = useSession(({game}) => !!nextUndo(game.log));
  const canRedo = useSession(({game}) => !!nextRedo(game.log));
  const [message, setMessage] = useState<Message>();

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(
        [message.text, message.who].join(' '),
      );
      const timer = setTimeout(() => setMessage(undefined), MESSAGE_MS);
      return () => clearTimeout(timer);
    }
  }, [message]);

  const travel = (kind: keyof typeof DIRECTIONS) => {
    const {next, done} = DIRECTIONS[kind];
    const game = activeGame(games.getState());
    const event = game && next(game.log);
    if (event) {
      const {what, player} = describeEntry(event, game.players);
      touches.endHolds();
      games.dispatch({kind});
      tick();
      setMessage({text: `${done} ${what.toLowerCase()}`, who: player?.name});
    }
  };

  const length = seenSize(place).width;
  const buttonWidth = length > 500 ? 60 : TOUCH;
  const room = (length - 3 * buttonWidth) / 2;

  const button = (
    name: 'undo' | 'menu' | 'redo',
    label: string,
    enabled: boolean,
    onPress: () => void,
  ) => (
    <Tappable
      testID={`table-${name}`}
      aria-label={label}
      aria-disabled={!enabled}
      onPress={onPress}
      style={[{width: buttonWidth, height: TOUCH}, common.centre]}>
      <View
        style={[
          common.centre,
          styles.disc,
          name === 'menu' && styles.menu,
          !enabled && common.disabled,
          {transform: [{rotate: `${-place.turn}deg`}]},
        ]}>
        <Icon name={name} />
      </View>
    </Tappable>
  );

  return (
    <View style={[placeStyle(place), styles.strip]}>
      <StripMessage width={room} message={message} />
      {button('undo', 'Undo', canUndo, () => travel('undo'))}
      {button('menu', 'Game menu', true, onOpenMenu)}
      {button('redo', 'Redo', canRedo, () => travel('redo'))}
      <View style={[common.fill, common.centre]}>
        <DeclareOffer room={room} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {flexDirection: 'row'},
  disc: {width: 36, height: 36, borderRadius: radius.round},
  menu: {backgroundColor: colors.raised},
});

export default CentreStrip;
