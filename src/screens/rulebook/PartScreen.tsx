import {useState} from 'react';
import Screen from '../../components/frames/Screen';
import type {RouteProps} from '../../navigation/routes';
import {lettersOf, passagesUnder} from '../../services/rulebook/topics';
import {useRulebook} from '../../state/rulebook';
import Letters from './Letters';
import Passages from './Passages';

const PartScreen = ({route}: RouteProps<'RulePart'>) => {
  const {id, passageIndex} = route.params;
  const part = useRulebook().data?.parts.find(each => each.id === id);
  const [letter, setLetter] = useState<string>();
  if (!part) {
    return null;
  }
  const letters = lettersOf(part);
  return (
    <Screen>
      {letters.length > 0 && (
        <Letters letters={letters} chosen={letter} onChoose={setLetter} />
      )}
      {letter ? (
        <Passages key={letter} passages={passagesUnder(part, letter)} />
      ) : (
        <Passages passages={part.passages} passageIndex={passageIndex} />
      )}
    </Screen>
  );
};

export default PartScreen;
