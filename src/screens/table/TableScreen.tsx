import {useCallback, useEffect, useMemo, useState} from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {arrangeSeats} from '../../seating/places';
import type {Box} from '../../geometry';
import {findLayout} from '../../seating/layouts';
import type {RouteProps} from '../../navigation/routes';
import {useBackAction} from '../../navigation/useBackAction';
import {useSession, useStores} from '../../state/hooks';
import {common} from '../../theme';
import Layer from '../../touch/Layer';
import Board from './Board';
import Overlays from './Overlays';
import type {Overlay} from './Overlays';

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
  const [overlay, setOverlay] = useState<Overlay>();
  const covered = finished || overlay !== undefined;

  const openMenu = useCallback(() => setOverlay('menu'), []);
  const close = () => setOverlay(undefined);

  useKeepAwake(!finished);
  useBackAction(!finished, covered ? close : openMenu);

  return (
    <Layer crowded style={common.fill}>
      <Layer covered={covered} style={common.fill}>
        <Board
          key={gameId}
          seating={seating}
          onOpenSheet={setOverlay}
          onOpenMenu={openMenu}
        />
      </Layer>
      <Overlays
        navigation={navigation}
        overlay={finished ? 'result' : overlay}
        seating={seating}
        area={area}
        onClose={close}
      />
    </Layer>
  );
};

export default TableScreen;
