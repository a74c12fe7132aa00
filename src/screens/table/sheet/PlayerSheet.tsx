import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import PlayerBadge from '../../../components/PlayerBadge';
import type {Box} from '../../../geometry';
import type {Place} from '../../../seating/places';
import Tabs from '../../../components/Tabs';
import {usePlayers, useSession} from '../../../state/hooks';
import AmountPad from './AmountPad';
import type {AmountRequest} from './amountRequests';
import GameTab from './GameTab';
import PlayerTab from './PlayerTab';
import SheetFrame from './SheetFrame';
import SheetHeader from './SheetHeader';
import {planSheet} from './sheetPlan';

interface PlayerSheetProps {
  seat: number;
  place: Place;
  area: Box;
  onChooseArtwork: (playerId: string) => void;
  onClose: () => void;
}

const TABS = {game: 'Game', player: 'Player'};

const PlayerSheet = ({
  seat,
  place,
  area,
  onChooseArtwork,
  onClose,
}: PlayerSheetProps) => {
  const players = usePlayers();
  const player = players[seat];
  const life = useSession(({table}) => table[player.id].life);
  const [tab, setTab] = useState<keyof typeof TABS>('game');
  const [request, setRequest] = useState<AmountRequest>();
  const [typing, setTyping] = useState(false);
  const plan = planSheet(place, area, typing);
  const {wide} = plan;

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      Keyboard.dismiss();
      setTyping(false);
    });
    return () => subscription.remove();
  }, []);

  const tabs = (
    <Tabs
      testID="sheet-tab"
      labels={TABS}
      selected={tab}
      onSelect={next => {
        setTab(next);
        setTyping(false);
      }}
    />
  );

  return (
    <SheetFrame plan={plan} color={player.color} onClose={onClose}>
      {request ? (
        <AmountPad
          request={request}
          wide={wide}
          onBack={() => setRequest(undefined)}
          onClose={onClose}
        />
      ) : (
        <>
          <SheetHeader
            leading={
              <PlayerBadge player={player} players={players} size={36} />
            }
            title={player.name}
            subtitle={`${life} life`}
            onClose={onClose}>
            {wide && tabs}
          </SheetHeader>
          {!wide && tabs}
          {tab === 'game' ? (
            <GameTab
              player={player}
              wide={wide}
              onAsk={setRequest}
              onClose={onClose}
            />
          ) : (
            <PlayerTab
              player={player}
              wide={wide}
              onTyping={setTyping}
              onChooseArtwork={() => onChooseArtwork(player.id)}
            />
          )}
        </>
      )}
    </SheetFrame>
  );
};

export default PlayerSheet;
