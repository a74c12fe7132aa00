import {memo, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {nextRedo, nextUndo} from '../../../game/undo';
import {placeStyle, seenSize} from '../../../seating/places';
import type {Place} from '../../../seating/places';
import {stripBeside} from '../../../seating/sheetPlaces';
import {requireSession} from '../../../state/gameStore';
import {useSession, useStores} from '../../../state/hooks';
import {TOUCH, common} from '../../../theme';
import {useTouchScope} from '../../../touch/context';
import {announce} from '../../../touch/screenReader';
import {describeEntry} from '../../../wording/describeEntry';
import {placeOf, useOverlay, useOverlays} from '../overlays';
import DeclareOffer from './DeclareOffer';
import StripButton from './StripButton';
import StripMessage from './StripMessage';
import type {Message} from './StripMessage';

interface CentreStripProps {
  whole: Place;
}

const MESSAGE_MS = 2500;
const DIRECTIONS = {
  undo: {next: nextUndo, done: 'Undid'},
  redo: {next: nextRedo, done: 'Redid'},
};

/** It moves out from under an open sheet, so that Undo stays in reach. */
const CentreStrip = ({whole}: CentreStripProps) => {
  const {games, tick} = useStores();
  const {touches} = useTouchScope();
  const {setMenu} = useOverlays();
  const canUndo = useSession(session => !!nextUndo(session));
  const canRedo = useSession(session => !!nextRedo(session));
  const [message, setMessage] = useState<Message>();
  const box = useOverlay(
    useShallow(
      state =>
        stripBeside(
          whole,
          state.sheets.map(sheet => placeOf(state, sheet).box),
        ).box,
    ),
  );

  useEffect(() => {
    if (message) {
      announce([message.text, message.who].join(' '));
      const timer = setTimeout(() => setMessage(undefined), MESSAGE_MS);
      return () => clearTimeout(timer);
    }
  }, [message]);

  const travel = (type: keyof typeof DIRECTIONS) => {
    const {next, done} = DIRECTIONS[type];
    const session = requireSession(games.getState());
    const {players} = session.game;
    const entry = next(session);
    if (entry) {
      const {what, playerId} = describeEntry(entry, players);
      touches.endHolds();
      games.dispatch({type});
      tick();
      setMessage({
        text: `${done} ${what[0].toLowerCase()}${what.slice(1)}`,
        who: players.find(({id}) => id === playerId)?.name,
      });
    }
  };

  const place = {box, turn: whole.turn};
  const {width: length, height} = seenSize(place);
  const width = length > 500 ? 60 : TOUCH;
  const room = (length - 3 * width) / 2;
  if (room < 0 || height < TOUCH) {
    return null;
  }
  const button = {width, turn: place.turn};
  return (
    // Its buttons are new ones once it has moved.
    <View
      key={`${box.top}/${length}`}
      style={[placeStyle(place), styles.strip]}>
      <View style={[common.centre, {width: room}]}>
        {room >= TOUCH && <StripMessage width={room} message={message} />}
      </View>
      <StripButton
        {...button}
        name="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={() => travel('undo')}
      />
      <StripButton
        {...button}
        name="menu"
        label="Game menu"
        onPress={() => setMenu('menu')}
      />
      <StripButton
        {...button}
        name="redo"
        label="Redo"
        disabled={!canRedo}
        onPress={() => travel('redo')}
      />
      <View style={[common.fill, common.centre]}>
        {room >= TOUCH && <DeclareOffer room={room} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {flexDirection: 'row'},
});

export default memo(CentreStrip);
