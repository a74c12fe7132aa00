import type {Box} from '../../geometry';
import type {Seating} from '../../seating/places';
import type {RouteProps} from '../../navigation/routes';
import GameMenu from './GameMenu';
import type {MenuDestination} from './GameMenu';
import ResultView from './ResultView';
import PlayerSheet from './sheet/PlayerSheet';

/** A number is the seat whose sheet is open. */
export type Overlay = 'menu' | 'result' | number;

interface OverlaysProps extends Pick<RouteProps<'Table'>, 'navigation'> {
  overlay?: Overlay;
  seating: Seating;
  area: Box;
  onClose: () => void;
}

const Overlays = ({
  navigation,
  overlay,
  seating,
  area,
  onClose,
}: OverlaysProps) => {
  const go = (destination: MenuDestination) => {
    onClose();
    navigation.navigate(destination, undefined, {pop: true});
  };
  const chooseArtwork = (playerId: string) => {
    onClose();
    navigation.navigate('CardFinder', {pickFor: playerId});
  };

  switch (overlay) {
    case undefined:
      return null;
    case 'menu':
      return <GameMenu onGo={go} onClose={onClose} />;
    case 'result':
      return <ResultView onHome={() => go('Home')} />;
    default:
      return (
        <PlayerSheet
          key={overlay}
          seat={overlay}
          place={seating.seats[overlay]}
          area={area}
          onChooseArtwork={chooseArtwork}
          onClose={onClose}
        />
      );
  }
};

export default Overlays;
