import app from '../../../app.json';

/** Scryfall refuses API calls and images that come without these. */
export const CARD_HEADERS = {
  'User-Agent': `${app.name}/${app.version}`,
  Accept: 'application/json;q=0.9,*/*;q=0.8',
};
