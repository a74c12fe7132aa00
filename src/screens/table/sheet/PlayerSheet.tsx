import {useEffect, useState} from 'react';
import {Keyboard, StyleSheet, Text} from 'react-native';
import Label from '../../../components/Label';
import SheetBody from '../../../components/frames/SheetBody';
import SheetHeader from '../../../components/frames/SheetHeader';
import Tabs from '../../../components/Tabs';
import {exitOf} from '../../../game/standings';
import {usePlayers, useSession} from '../../../state/hooks';
import {colors, type} from '../../../theme';
import {REASON_NAMES} from '../../../wording/terms';
import {useOverlays} from '../overlays';
import type {OpenSheet} from '../overlays';
import GameTab from './GameTab';
import PlayerTab from './PlayerTab';

interface PlayerSheetProps {
  sheet: OpenSheet;
}

const TABS = {game: 'Game', player: 'Player'};
const CLOCK = {hour: 'numeric', minute: '2-digit'} as const;

const PlayerSheet = ({
  sheet: {seat, damageFirst, typing},
}: PlayerSheetProps) => {
  const {editSheet, closeSheet} = useOverlays();
  const player = usePlayers()[seat];
  const life = useSession(({tallies}) => tallies[player.id].life);
  const out = useSession(({latest}) => {
    const exit = exitOf(latest, player.id);
    const time =
      exit && new Date(exit.event.at).toLocaleTimeString(undefined, CLOCK);
    return exit && `Out at ${time}: ${REASON_NAMES[exit.reason]}`;
  });
  const [tab, setTab] = useState<keyof typeof TABS>('game');

  useEffect(() => {
    if (typing) {
      const subscription = Keyboard.addListener('keyboardDidHide', () => {
        Keyboard.dismiss();
        editSheet(seat, {typing: false});
      });
      return () => subscription.remove();
    }
  }, [typing, editSheet, seat]);

  return (
    <>
      <SheetHeader
        title={
          <Label
            role="heading"
            numberOfLines={1}
            allowFontScaling={false}
            style={[type.compact, styles.name]}>
            {player.name}
          </Label>
        }
        subtitle={
          <>
            {life} life
            {!!out && <Text style={styles.out}> · {out}</Text>}
          </>
        }
        onClose={() => closeSheet(seat)}>
        <Tabs
          testID="sheet-tab"
          compact
          labels={TABS}
          selected={tab}
          onSelect={next => {
            setTab(next);
            if (typing) {
              Keyboard.dismiss();
              editSheet(seat, {typing: false});
            }
          }}
        />
      </SheetHeader>
      <SheetBody key={tab}>
        {tab === 'game' ? (
          <GameTab player={player} damageFirst={damageFirst} />
        ) : (
          <PlayerTab player={player} />
        )}
      </SheetBody>
    </>
  );
};

const styles = StyleSheet.create({
  name: {fontSize: 17, textAlign: 'left'},
  out: {color: colors.redText},
});

export default PlayerSheet;
