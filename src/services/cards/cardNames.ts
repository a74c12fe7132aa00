import type {Card} from '../../types/card';
import {fold} from '../text';

const unpunctuated = (name: string): string =>
  fold(name).replace(/[ -/:-?]/g, '');

export const isToken = (typeLine = ''): boolean => typeLine.startsWith('Token');

/**
 * The cards that bear just this name: as it is written, then but for punctuation,
 * then at the top of one side. A token comes after the card that it copies.
 */
export const cardsNamed = (text: string, cards: Card[]): Card[] => {
  const wanted = unpunctuated(text);
  const fits = ({name}: {name: string}) => unpunctuated(name) === wanted;
  const whole = cards.filter(fits);
  const found = [
    ...whole.filter(({name}) => fold(name) === fold(text)),
    ...whole,
    ...cards.filter(({faces}) =>
      faces.some(
        (face, index) => (index === 0 || face.imageNormal) && fits(face),
      ),
    ),
  ];
  return [
    ...new Set([
      ...found.filter(({faces}) => !isToken(faces[0].typeLine)),
      ...found,
    ]),
  ];
};
