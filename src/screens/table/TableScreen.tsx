import {useEffect, useLayoutEffect, useMemo, useState} from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import type {Box} from '../../geometry';
import type {RouteProps} from '../../navigation/routes';
import {useBackAction} from '../../navigation/useBackAction';
import {findLayout} from '../../seating/layouts';
import {arrangeSeats} from '../../seating/places';
import {useSession, useStores} from '../../state/hooks';
import {common} from '../../theme';
import Layer from '../../touch/Layer';
import Board from './Board';
import GameMenu from './menu/GameMenu';
import {OverlaysContext, createOverlays} from './overlays';
import ResultView from './ResultView';
import Sheets from './sheet/Sheets';

const useSafeArea = (): Box => {
  const {width, height} = useSafeAreaFrame();
  const {top, right, bottom, left} = useSafeAreaInsets();
  return useMemo(
    () => ({
      left,
      top,
      width: width - left - right,
      height: height - top - bottom,
    }),
    [width, height, top, right, bottom, left],
  );
};

const useKeepAwake = (playing: boolean): void => {
  const {device, settings} = useStores();
  const awake = useStore(settings, state => state.keepAwake) && playing;
  useEffect(() => {
    if (awake) {
      device.setKeepAwake(true);
      return () => device.setKeepAwake(false);
    }
  }, [device, awake]);
};

const TableScreen = ({navigation}: RouteProps<'Table'>) => {
  const gameId = useSession(({game}) => game.id);
  const finished = useSession(({game}) => game.status === 'finished');
  const layout = useSession(({game}) =>
    findLayout(game.players.length, game.layout),
  );
  const area = useSafeArea();
  const seating = useMemo(() => arrangeSeats(layout, area), [layout, area]);
  const [overlays] = useState(() => createOverlays(seating, area));
  const menu = useStore(overlays, state => state.menu);

  useLayoutEffect(
    () => overlays.setState({seating, area}),
    [overlays, seating, area],
  );
  // Nothing stays open across the end of a game, whatever was pressed along with it.
  useLayoutEffect(() => overlays.closeAll, [overlays, finished]);
  useKeepAwake(!finished);
  useBackAction(!finished, overlays.back);

  return (
    <OverlaysContext value={overlays}>
      <Layer crowded style={common.fill}>
        <Layer covered={finished || !!menu} style={common.fill}>
          <Board key={gameId} seating={seating} />
          <Sheets />
        </Layer>
        {finished ? (
          <ResultView navigation={navigation} />
        ) : (
          menu && <GameMenu step={menu} navigation={navigation} />
        )}
      </Layer>
    </OverlaysContext>
  );
};

export default TableScreen;
