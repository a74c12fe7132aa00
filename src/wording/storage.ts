import type {Gaps} from '../services/games/readLog';
import type {RecordProblem} from '../services/storage/records';

export const PROBLEM_DETAILS: Record<RecordProblem, string> = {
  damaged: 'The saved data is damaged. It has been kept as it is.',
  newer:
    'The data was saved by a newer version of Tallyward, and has been kept. Update the app.',
};

const counted = (count: number, one: string, many: string): string[] =>
  count ? [`${count} ${count === 1 ? one : many}`] : [];

export const gapsText = ({events, pages, sinceReset}: Gaps): string => {
  const lost = [
    ...counted(events, 'event', 'events'),
    ...counted(pages, 'stretch of events', 'stretches of events'),
  ].join(' and ');
  return sinceReset
    ? `${lost} couldn’t be read, so the totals may be off.`
    : `${lost} from before the last Reset couldn’t be read. The totals are right.`;
};
