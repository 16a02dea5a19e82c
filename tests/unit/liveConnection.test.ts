import { openLiveConnection } from '@/services/live/connection';

let sockets: FakeSocket[];

class FakeSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

function openConnection() {
  const onChange = jest.fn();
  const closeConnection = openLiveConnection({
    apiUrl: 'https://api.example.com',
    token: 'secret',
    onSpots: jest.fn(),
    onChange,
  });
  return { onChange, closeConnection };
}

function receiveMessage(type: string) {
  sockets.at(-1)!.onmessage?.({ data: JSON.stringify({ type }) });
}

/** Drops the current socket, and returns the time until the next one opens. */
function measureRetryDelay(): number {
  const droppedAt = Date.now();
  const socketCount = sockets.length;
  sockets.at(-1)!.onclose?.({ code: 1006 });
  while (sockets.length === socketCount) jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => jest.useRealTimers());

test('sends the token in the first message, not in the URL', () => {
  openConnection();

  sockets[0]!.onopen?.();

  expect(sockets[0]!.url).toBe('wss://api.example.com/live');
  expect(sockets[0]!.send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('doubles the retry delay up to 30 seconds', () => {
  openConnection();

  const delays = Array.from({ length: 7 }, measureRetryDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('resets the retry delay once connected', () => {
  openConnection();
  measureRetryDelay();
  measureRetryDelay();

  receiveMessage('ready');

  expect(measureRetryDelay()).toBe(1000);
});

test('asks for a refetch after a gap', () => {
  const { onChange } = openConnection();
  measureRetryDelay();

  receiveMessage('ready');
  jest.advanceTimersByTime(0);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('reports a burst of changes at its start and once more', () => {
  const { onChange } = openConnection();

  for (let index = 0; index < 20; index++) {
    receiveMessage('changed');
    jest.advanceTimersByTime(10);
  }
  jest.advanceTimersByTime(1000);

  expect(onChange).toHaveBeenCalledTimes(2);
});

test('replaces a socket that misses its heartbeats', () => {
  openConnection();
  receiveMessage('ready');

  jest.advanceTimersByTime(61_000);

  expect(sockets).toHaveLength(2);
});

test('keeps a socket that receives heartbeats', () => {
  openConnection();

  for (let index = 0; index < 10; index++) {
    receiveMessage('heartbeat');
    jest.advanceTimersByTime(25_000);
  }

  expect(sockets).toHaveLength(1);
});

test('does not reconnect with a revoked token', () => {
  openConnection();

  sockets[0]!.onclose?.({ code: 4401 });
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});

test('does not reconnect once closed', () => {
  const { closeConnection } = openConnection();
  sockets[0]!.onclose?.({ code: 1006 });

  closeConnection();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
