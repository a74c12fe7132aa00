import {answerAsScryfall} from '../../dev/cards/sampleService';
import {createScryfall} from '../../src/services/cards/scryfall';

jest.useFakeTimers();

const status = (code, headers) => () =>
  new Response('{}', {status: code, headers});
const hang = (_, {signal}) =>
  new Promise((__, reject) => signal.addEventListener('abort', reject));

/** A client whose first requests get these replies, and the rest the sample cards. */
const connect = (...replies) => {
  const start = performance.now();
  const sentAt = [];
  const traffic = {};
  const network = {
    fetch: jest.fn(async (url, init) => {
      sentAt.push(performance.now() - start);
      return (replies.shift() ?? answerAsScryfall)(url, init);
    }),
    isOnline: jest.fn(async () => true),
    onTraffic: change => Object.assign(traffic, change),
  };
  return {...network, sentAt, traffic, client: createScryfall(network)};
};

const settle = async (...calls) => {
  const outcomes = Promise.all(
    calls.map(call =>
      call.then(
        () => 'ok',
        error => error.failure,
      ),
    ),
  );
  await jest.runAllTimersAsync();
  return outcomes;
};

test('requests are 100 ms apart, and searches and names 500 ms', async () => {
  const {client, fetch, sentAt} = connect();
  await settle(
    client.search('bolt'),
    client.named('kettle'),
    client.suggest('bo'),
    client.byId('sample-1'),
    client.search('o'),
    client.rulings('sample-1'),
  );
  const leastGap = times =>
    Math.min(...times.slice(1).map((time, index) => time - times[index]));
  expect(sentAt).toHaveLength(6);
  expect(leastGap(sentAt)).toBeGreaterThanOrEqual(100);
  expect(
    leastGap(
      sentAt.filter((_, index) =>
        /search|named/.test(fetch.mock.calls[index][0]),
      ),
    ),
  ).toBeGreaterThanOrEqual(500);
});

test('a query is straightened and stays text, and our headers go with it', async () => {
  const {client, fetch} = connect();
  await settle(client.search('  “Cafe\u0301”\u00a0 it’s &page=2#+100% \ud83d'));
  const [url, {headers}] = fetch.mock.calls[0];
  expect([...new URL(url).searchParams]).toEqual([
    ['q', '"Café" it\'s &page=2#+100% '],
  ]);
  expect(headers).toEqual({
    'User-Agent': expect.stringMatching(/^Tallyward\/\d/),
    Accept: expect.stringContaining('json'),
  });
});

test('nothing is sent offline, past 1,000 characters, to another host, or when no longer wanted', async () => {
  const {client, fetch, isOnline} = connect();
  isOnline.mockResolvedValueOnce(false);
  expect(
    await settle(
      client.search('bolt'),
      client.search('x'.repeat(1001)),
      client.search('bolt', 'http://127.0.0.1/next'),
      client.suggest('bo', AbortSignal.abort()),
    ),
  ).toEqual(['unavailable', 'refused', 'unavailable', 'unavailable']);
  expect(fetch).not.toHaveBeenCalled();
  expect(await settle(client.search('x'.repeat(1000)))).toEqual(['notFound']);
});

test.each([
  ['one 503', [status(503)], 'ok', [0, 1000]],
  ['two 500s', [status(500), status(500)], 'unavailable', [0, 1000]],
  ['a bare 429', [status(429)], 'ok', [0, 60_000]],
  [
    'a 429 with Retry-After',
    [status(429, {'Retry-After': '30'})],
    'ok',
    [0, 30_000],
  ],
  ['two 429s', [status(429), status(429)], 'unavailable', [0, 60_000]],
  ['a 404', [status(404)], 'notFound', [0]],
  [
    'a dropped connection',
    [() => Promise.reject(new TypeError())],
    'unavailable',
    [0],
  ],
  ['a web page', [() => new Response('<html>')], 'unavailable', [0]],
  [
    'the wrong shape',
    [() => Response.json({data: [null, {id: 7}]})],
    'unavailable',
    [0],
  ],
])('after %s', async (_, replies, outcome, times) => {
  const {client, sentAt} = connect(...replies);
  expect(await settle(client.search('bolt'))).toEqual([outcome]);
  expect(sentAt).toEqual(times);
});

test('a 429 stops every request, and says so until it is over', async () => {
  const {client, sentAt, traffic} = connect(status(429));
  const calls = [client.search('bolt'), client.suggest('bo')];
  await jest.advanceTimersByTimeAsync(59_999);
  expect([sentAt, traffic]).toEqual([[0], {paused: true, lookingUp: true}]);
  expect(await settle(...calls)).toEqual(['ok', 'ok']);
  expect(traffic).toEqual({paused: false, lookingUp: false});
});

test('a look-up that is dropped during a pause no longer counts as under way', async () => {
  const {client, traffic} = connect(status(429));
  const wish = new AbortController();
  const call = client.search('bolt', undefined, wish.signal);
  await jest.advanceTimersByTimeAsync(5000);
  wish.abort();
  expect(traffic).toEqual({paused: true, lookingUp: false});
  expect(await settle(call)).toEqual(['unavailable']);
});

test('a request times out at 10 s', async () => {
  const failed = jest.fn();
  connect(hang).client.search('bolt').catch(failed);
  await jest.advanceTimersByTimeAsync(9999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.calls[0][0].failure).toBe('unavailable');
});
