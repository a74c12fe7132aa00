import {answerAsScryfall} from '../../../../dev/cards/sampleService';
import type {Engine} from '../engine';
import type {Platform} from '../windows';

const LATENCY_MS = 20;

interface SentRequest {
  url: string;
  headers: Record<string, string>;
}

/** Answers every request from the preview's sample cards. Nothing leaves the process. */
export class Network {
  online = true;
  readonly requests: SentRequest[] = [];
  readonly modules: Record<string, object>;

  constructor(
    private engine: Engine,
    platform: Platform,
  ) {
    const sendRequest = {
      android: (_method: string, url: string, id: number, pairs: string[][]) =>
        this.send(id, {url, headers: Object.fromEntries(pairs)}),
      ios: ({url, headers}: SentRequest, onId: (id: number) => void) => {
        const id = this.requests.length + 1;
        onId(id);
        this.send(id, {url, headers: {...headers}});
      },
    }[platform];
    this.modules = {
      Networking: {sendRequest},
      BlobModule: {},
      FileReaderModule: {
        readAsText: ({blobId}: {blobId: string}) =>
          answerAsScryfall(blobId).text(),
      },
      RNCNetInfo: {
        getCurrentState: async () => ({
          type: this.online ? 'wifi' : 'none',
          isConnected: this.online,
        }),
      },
    };
  }

  private send(id: number, request: SentRequest): void {
    const {engine} = this;
    const {url} = request;
    this.requests.push(request);
    engine.later(() => {
      if (this.online) {
        const {status} = answerAsScryfall(url);
        const blob = {blobId: url, offset: 0, size: 1};
        engine.emit('didReceiveNetworkResponse', [id, status, {}, url]);
        engine.emit('didReceiveNetworkData', [id, blob]);
      }
      const error = this.online ? null : 'No connection';
      engine.emit('didCompleteNetworkResponse', [id, error, false]);
    }, LATENCY_MS);
  }
}
