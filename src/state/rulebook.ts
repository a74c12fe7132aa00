import {useQuery} from '@tanstack/react-query';
import type {UseQueryResult} from '@tanstack/react-query';
import {partsOf} from '../services/rulebook/parts';
import type {Part, Place} from '../services/rulebook/parts';
import {createLinker} from '../services/rulebook/references';
import type {LinkedSpan} from '../services/rulebook/references';
import {createRuleSearch} from '../services/rulebook/search';
import type {Rulebook} from '../types/rulebook';
import {useStores} from './hooks';

export interface OpenRulebook {
  book: Rulebook;
  parts: Part[];
  search: (typed: string) => Place[];
  link: (text: string) => LinkedSpan[];
}

/** Loaded when first asked for, then kept. */
export const useRulebook = (): UseQueryResult<OpenRulebook> => {
  const {device} = useStores();
  const queryFn = async () => {
    const book = await device.loadRulebook();
    const parts = partsOf(book);
    return {
      book,
      parts,
      search: createRuleSearch(parts),
      link: createLinker(book.chapters, parts),
    };
  };
  return useQuery({
    queryKey: ['rulebook'],
    queryFn,
    staleTime: Infinity,
    gcTime: Infinity,
  });
};
