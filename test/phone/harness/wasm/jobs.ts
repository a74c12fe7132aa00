import {answerAsScryfall} from '../../../../dev/cards/sampleService';
import {layOut} from '../layout/yoga';

const askScryfall = async (
  url: string,
): Promise<{status: number; body: string}> => {
  const response = answerAsScryfall(url);
  return {status: response.status, body: await response.text()};
};

/** The work that needs WebAssembly: Yoga is built to it, and Node's `Response` loads some. */
export const JOBS = {layOut, askScryfall};
