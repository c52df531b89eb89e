import { LIVE_BEAT_MS, LIVE_SIGNED_OUT, type PushMessage, type SocketMessage } from '@treile/domain';
import { AppState } from 'react-native';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { api, serverUrl } from '../api';
import type { PushChannel } from './channel';

const LONGEST_RETRY_MS = 8000;
const SILENCE_MS = 2.5 * LIVE_BEAT_MS;

const handlers = new Set<(message: PushMessage) => void>();
let socket: WebSocket | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let failures = 0;
let stops: (() => void)[] = [];

function disconnect(): void {
  clearTimeout(timer);
  if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
  socket = undefined;
}

function reconnectIn(delayMs: number): void {
  clearTimeout(timer);
  timer = setTimeout(() => connect(true), delayMs);
}

function connect(afterGap: boolean): void {
  disconnect();
  socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api/live`);
  socket.onopen = (): void => socket?.send(JSON.stringify({ token: useSession.getState().signIn?.token }));
  socket.onmessage = ({ data }): void => {
    const message = JSON.parse(data) as SocketMessage;
    failures = 0;
    reconnectIn(SILENCE_MS);
    if (message.type === 'beat' || (message.type === 'ready' && !afterGap)) return;
    handlers.forEach((handle) => handle(message.type === 'ready' ? { type: 'changed' } : message));
  };
  socket.onclose = ({ code }): void => {
    // The API's own 401 is what ends a sign-in.
    if (code === LIVE_SIGNED_OUT) api.get('/auth/me').catch(() => undefined);
    failures += 1;
    reconnectIn(Math.min(LONGEST_RETRY_MS, 250 * 2 ** failures) * (0.5 + Math.random() / 2));
  };
}

/** The production channel: a WebSocket to our own server. */
export const socketChannel: PushChannel = {
  async register() {
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && reconnectIn(0));
    stops = [
      (): void => foreground.remove(),
      useConnection.subscribe(({ online }, before) => online && !before.online && reconnectIn(0)),
    ];
    connect(false);
  },
  onMessage(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  async unregister() {
    stops.forEach((stop) => stop());
    disconnect();
  },
};
