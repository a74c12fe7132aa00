import type {Rulebook} from '../types/rulebook';

/** Metro bundles the asset, and evaluates it only when this runs. */
export const loadRulebook = async (): Promise<Rulebook> =>
  require('../../assets/rules.json');
