import { resolveServerUrl, type ServerEvent } from '@/shared/api';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export type LiveEventType = ServerEvent['type'] | 'unauthorized';

/** Listens to `GET /events` and reconnects after a loss. Returns the function that stops it. */
export function subscribeToEvents(
  token: string,
  onEvent: (type: LiveEventType) => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function openSocket(): void {
    socket = new WebSocket(resolveServerUrl('/events').replace(/^http/, 'ws'));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      onEvent((JSON.parse(data) as ServerEvent).type);
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) return onEvent('unauthorized');
      reconnectTimer = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    // React Native cannot close a socket that is still connecting, so its handlers could still run.
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
