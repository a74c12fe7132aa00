import Button from '../../../components/Button';
import Dialog from '../../../components/frames/Dialog';
import Grid from '../../../components/frames/Grid';
import type {RouteProps} from '../../../navigation/routes';
import {useStores} from '../../../state/hooks';
import {useOverlays} from '../overlays';
import EndGameDialog from './EndGameDialog';
import MenuItem from './MenuItem';
import {usePickFirstPlayer} from './usePickFirstPlayer';

interface GameMenuProps extends Pick<RouteProps<'Table'>, 'navigation'> {
  step: 'menu' | 'reset' | 'end';
}

type Destination =
  'Dice' | 'History' | 'CardFinder' | 'Scan' | 'Rulebook' | 'Home';

const GameMenu = ({step, navigation}: GameMenuProps) => {
  const {games} = useStores();
  const {setMenu, closeAll} = useOverlays();
  const pickFirstPlayer = usePickFirstPlayer();
  const close = () => setMenu();

  if (step === 'end') {
    return <EndGameDialog onCancel={close} />;
  }
  if (step === 'reset') {
    return (
      <Dialog
        key={step}
        title="Reset the game?"
        message="Life, counters and commander damage go back to the start. Players and backgrounds stay, and Undo brings it all back."
        onCancel={close}>
        <Button
          testID="confirm-yes"
          tone="danger"
          label="Reset"
          onPress={() => {
            games.dispatch({type: 'reset'});
            closeAll();
          }}
        />
      </Dialog>
    );
  }

  const goTo = (destination: Destination) => () => {
    close();
    navigation.navigate(destination, undefined, {pop: true});
  };
  return (
    <Dialog title="Game menu" cancelLabel="Back to game" onCancel={close}>
      <Grid columns={3}>
        <MenuItem
          testID="menu-dice"
          icon="dice-multiple"
          label="Dice"
          onPress={goTo('Dice')}
        />
        <MenuItem
          testID="menu-first"
          icon="account-star"
          label="First player"
          onPress={pickFirstPlayer}
        />
        <MenuItem
          testID="menu-history"
          icon="history"
          label="History"
          onPress={goTo('History')}
        />
        <MenuItem
          testID="menu-search"
          icon="magnify"
          label="Card search"
          onPress={goTo('CardFinder')}
        />
        <MenuItem
          testID="menu-scan"
          icon="line-scan"
          label="Scan"
          onPress={goTo('Scan')}
        />
        <MenuItem
          testID="menu-rulebook"
          icon="book-open-variant"
          label="Rulebook"
          onPress={goTo('Rulebook')}
        />
        <MenuItem
          testID="menu-reset"
          icon="restart"
          label="Reset"
          onPress={() => setMenu('reset')}
        />
        <MenuItem
          testID="menu-end"
          icon="flag-checkered"
          label="End game"
          onPress={() => setMenu('end')}
        />
        <MenuItem
          testID="menu-home"
          icon="home"
          label="Home"
          onPress={goTo('Home')}
        />
      </Grid>
    </Dialog>
  );
};

export default GameMenu;
