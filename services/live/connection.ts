/** The client of the server's /live socket. The types mirror rondo/schemas/live_updates.py. */

export type EventSpots = { eventId: string; bookedCount: number; spotsLeft: number };
type LiveMessage =
  { type: 'spots'; events: EventSpots[] } | { type: 'ready' | 'changed' | 'heartbeat' };

type Options = {
  apiUrl: string;
  token: string;
  onSpots: (events: EventSpots[]) => void;
  /** Cached data may be stale: something changed, or the socket was disconnected. */
  onChange: () => void;
};

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const CONNECT_TIMEOUT_MS = 10_000;
// The server sends a heartbeat every 25 seconds.
const IDLE_TIMEOUT_MS = 60_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// A booking rush reaches the coach as many changes per second.
const CHANGE_THROTTLE_MS = 500;

/** The jitter spreads out the reconnections after a server restart. */
function getRetryDelay(failureCount: number): number {
  const maxDelay = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
  return maxDelay * (0.5 + Math.random() / 2);
}

/** Connects, and reconnects with backoff until the returned function is called. */
export function openLiveConnection({ apiUrl, token, onSpots, onChange }: Options): () => void {
  let socket: WebSocket;
  let failureCount = 0;
  let lastChangeAt = -Infinity;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let changeTimer: ReturnType<typeof setTimeout> | undefined;

  function setReconnectTimer(callback: () => void, delayMs: number) {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(callback, delayMs);
  }

  function reportChange() {
    const remainingMs = Math.max(0, lastChangeAt + CHANGE_THROTTLE_MS - performance.now());
    changeTimer ??= setTimeout(() => {
      changeTimer = undefined;
      lastChangeAt = performance.now();
      onChange();
    }, remainingMs);
  }

  function closeSocket() {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleRetry() {
    closeSocket();
    setReconnectTimer(connectSocket, getRetryDelay(failureCount++));
  }

  function handleMessage(message: LiveMessage) {
    setReconnectTimer(scheduleRetry, IDLE_TIMEOUT_MS);
    if (message.type === 'ready') failureCount = 0;
    if (message.type === 'ready' || message.type === 'changed') reportChange();
    if (message.type === 'spots') onSpots(message.events);
  }

  function handleClose(code: number | undefined) {
    if (code !== UNAUTHENTICATED_CLOSE_CODE) return scheduleRetry();
    closeSocket();
    // The refetch is refused too, which ends the session.
    reportChange();
  }

  function connectSocket() {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => handleClose(code);
    // A close event follows every error.
    socket.onerror = () => undefined;
    setReconnectTimer(scheduleRetry, CONNECT_TIMEOUT_MS);
  }

  connectSocket();
  return () => {
    clearTimeout(changeTimer);
    closeSocket();
  };
}
