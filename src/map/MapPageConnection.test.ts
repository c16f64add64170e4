import { MapPageConnection, UPDATE_INTERVAL_MS } from './MapPageConnection';

const TILE_REQUEST = { type: 'tileRequest', requestId: 7, z: 6, x: 10, y: 24 };

beforeEach(() => jest.useFakeTimers());

/** Runs a connection whose content changes on every tick. */
function startConnection({ getTile = async () => null, postMessage = jest.fn() } = {}) {
  const callbacks = { onStatusChange: jest.fn(), onRestartDue: jest.fn() };
  const connection = new MapPageConnection({ tileSource: { get: getTile }, ...callbacks });
  connection.setWebView({ postMessage });
  let rangeM = 1;
  setInterval(() => {
    const appearance = { rangeM: rangeM++ };
    connection.runTick({ appearance, table: null, selectedAirport: null, trackPoints: [] });
  }, UPDATE_INTERVAL_MS);
  return {
    ...callbacks,
    connection,
    sendFromPage: (message) => connection.handleMessage(JSON.stringify(message)),
    listUpdates: () => postMessage.mock.calls.map(([text]) => JSON.parse(text)),
    answerEveryUpdate() {
      postMessage.mockImplementation(() => this.sendFromPage({ type: 'updateApplied' }));
      this.sendFromPage({ type: 'ready' });
    },
  };
}

const advanceTime = (durationS) => jest.advanceTimersByTimeAsync(durationS * 1000);

test('sends nothing before the page is ready', async () => {
  const page = startConnection();
  await advanceTime(5);
  expect(page.listUpdates()).toEqual([]);
});

test('sends five updates a second at most', async () => {
  const page = startConnection();
  page.answerEveryUpdate();
  await advanceTime(10);
  expect(page.listUpdates()).toHaveLength(50);
});

test('holds back updates while one is unanswered', async () => {
  const page = startConnection();
  page.sendFromPage({ type: 'ready' });
  await advanceTime(3);
  expect(page.listUpdates()).toHaveLength(1);
});

test('hides and then restarts a page that stops answering', async () => {
  const page = startConnection();
  page.sendFromPage({ type: 'ready' });
  await advanceTime(6);
  expect(page.onStatusChange).toHaveBeenLastCalledWith('failed');
  await advanceTime(2);
  expect(page.onRestartDue).toHaveBeenCalledTimes(1);
});

test('restarts a page that never becomes ready', async () => {
  const page = startConnection();
  await advanceTime(23);
  expect(page.onRestartDue).toHaveBeenCalledTimes(1);
});

test('treats an error while posting as a failure of the page', async () => {
  const page = startConnection({
    postMessage: () => {
      throw new Error('The native view is gone.');
    },
  });
  page.sendFromPage({ type: 'ready' });
  await advanceTime(1);
  expect(page.onStatusChange).toHaveBeenLastCalledWith('failed');
});

test.each(['', '{', 'null', '{"type":"other"}', '{"type":"tileRequest","z":"6"}'])(
  'ignores the message %j',
  async (text) => {
    const page = startConnection();
    page.connection.handleMessage(text);
    await advanceTime(1);
    expect(page.listUpdates()).toEqual([]);
  },
);

test.each([
  ['present', async (z, x, y) => Uint8Array.of(z, x, y), 'BgoY'],
  ['missing', async () => null, null],
  ['refused', () => Promise.reject(new Error('Refused.')), null],
  ['never delivered', () => new Promise(() => {}), null],
])('answers the request for a tile that is %s', async (_, getTile, tileBase64) => {
  const page = startConnection({ getTile });
  page.answerEveryUpdate();
  page.sendFromPage(TILE_REQUEST);
  await advanceTime(4);
  expect(page.listUpdates().flatMap(({ tiles = [] }) => tiles)).toEqual([
    { requestId: 7, tileBase64 },
  ]);
});
