import type {Engine} from '../engine';
import {askScryfall} from '../wasm/anywhere';
import type {Platform} from '../windows';

const LATENCY_MS = 20;

/** What every file in the image cache holds. */
export const CACHED_IMAGE = 'data:image/jpeg;base64,/9j/4AAQ';

interface SentRequest {
  url: string;
  headers: Record<string, string>;
}

/** A blob's id is its content. */
const readBlob = async ({blobId}: {blobId: string}) => blobId;

/** Answers every request from the preview's sample cards. Nothing leaves the process. */
export class Network {
  online = true;
  service = askScryfall;
  readonly requests: SentRequest[] = [];
  readonly modules: Record<string, object>;

  constructor(
    private engine: Engine,
    platform: Platform,
  ) {
    const sendRequest = {
      android: (_method: string, url: string, id: number, pairs: string[][]) =>
        engine.hold(this.answer(id, {url, headers: Object.fromEntries(pairs)})),
      ios: ({url, headers}: SentRequest, onId: (id: number) => void) => {
        const id = this.requests.length + 1;
        onId(id);
        engine.hold(this.answer(id, {url, headers: {...headers}}));
      },
    }[platform];
    this.modules = {
      Networking: {sendRequest},
      BlobModule: {},
      FileReaderModule: {readAsText: readBlob, readAsDataURL: readBlob},
      RNCNetInfo: {
        getCurrentState: async () => ({
          type: this.online ? 'wifi' : 'none',
          isConnected: this.online,
        }),
      },
    };
  }

  private async answer(id: number, request: SentRequest): Promise<void> {
    const {engine} = this;
    const {url} = request;
    this.requests.push(request);
    const local = url.startsWith('file:');
    const {status, body} = local
      ? {status: 200, body: CACHED_IMAGE}
      : await this.service(url);
    engine.later(() => {
      const error = local || this.online ? null : 'No connection';
      if (!error) {
        const blob = {blobId: body, offset: 0, size: body.length};
        engine.emit('didReceiveNetworkResponse', [id, status, {}, url]);
        engine.emit('didReceiveNetworkData', [id, blob]);
      }
      engine.emit('didCompleteNetworkResponse', [id, error, false]);
    }, LATENCY_MS);
  }
}
