import {name, version} from '../../../app.json';

/** Scryfall refuses API calls and images that come without these. */
export const CARD_HEADERS = {
  'User-Agent': `${name}/${version}`,
  Accept: 'application/json;q=0.9,*/*;q=0.8',
};
