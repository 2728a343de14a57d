import { setApiUrl } from '@/shared/api';
import { FakeEventSocket } from '@fakes/api/FakeEventSocket';

import { subscribeToEvents } from './eventSocket';

const CONNECTION_LOST_CODE = 1006;
const onEvent = jest.fn();
const getSocket = () => FakeEventSocket.instances.at(-1);
let unsubscribe;

function measureReconnectDelayMs() {
  const closedAt = Date.now();
  getSocket().close(CONNECTION_LOST_CODE);
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeEventSocket.installGlobally();
  setApiUrl('https://api.example.com');
  unsubscribe = subscribeToEvents('secret', onEvent);
});

it('connects over TLS, without the token in the URL', () => {
  expect(getSocket().url).toBe('wss://api.example.com/events');
});

it('sends the token in the first frame', () => {
  getSocket().onopen();

  expect(getSocket().sentFrames).toEqual([{ token: 'secret' }]);
});

it('doubles the reconnect delay up to 30 s', () => {
  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the reconnect delay once the server has answered', () => {
  measureReconnectDelayMs();
  getSocket().emitEvent('ready');

  expect(measureReconnectDelayMs()).toBe(1000);
});

it('reports a refused token instead of reconnecting', () => {
  getSocket().close(4401);
  jest.runAllTimers();

  expect(onEvent).toHaveBeenCalledWith('unauthorized');
  expect(FakeEventSocket.instances).toHaveLength(1);
});

it('stays closed after unsubscribing', () => {
  unsubscribe();
  jest.runAllTimers();

  expect(getSocket().isClosed).toBe(true);
});
