import type { Server } from 'node:http';
import { LIVE_BEAT_MS, LIVE_SIGNED_OUT } from '@treile/domain';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Services } from '../services/context';
import { LiveHub, tell, type NoticeSource } from '../services/live/hub';
import { listenForNews } from '../services/live/news';
import { Problem } from '../services/problem';
import { authenticate } from './authenticate';

const TRY_AGAIN_LATER = 1013;

/** A socket has one beat in which to send its token, and one in which to answer each ping. */
function attend(services: Services, hub: LiveHub, socket: WebSocket): void {
  let answered = false;
  const beat = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    tell({ socket }, { type: 'beat' });
  }, LIVE_BEAT_MS);
  const admit = async (greeting: string): Promise<void> => {
    const signedIn = await authenticate(services, String(JSON.parse(greeting)?.token));
    answered = true;
    socket.on('pong', () => (answered = true));
    if (socket.readyState === socket.OPEN) hub.join({ ...signedIn, socket, sent: new Set() });
  };
  socket.on('close', () => clearInterval(beat)).on('error', () => socket.terminate());
  socket.once('message', (greeting) => {
    admit(String(greeting)).catch((error: unknown) =>
      socket.close(error instanceof Problem ? LIVE_SIGNED_OUT : TRY_AGAIN_LATER),
    );
  });
}

/** Serves `/api/live` until the returned function is called. */
export function serveLive(
  http: Server,
  services: Services,

  unconfirmed: NoticeSource,
): () => Promise<void> {
  const hub = new LiveHub(services, unconfirmed);
  const sockets = new WebSocketServer({ noServer: true, maxPayload: 2048 });
  const stopListening = listenForNews(services.databaseUrl, services.logger, hub);
  http.on('upgrade', (request, connection, head) => {
    if (request.url === '/api/live')
      sockets.handleUpgrade(request, connection, head, (socket) => attend(services, hub, socket));
    else if (http.listenerCount('upgrade') === 1) connection.destroy();
  });
  return () => {
    sockets.close();
    for (const socket of sockets.clients) socket.terminate();
    return stopListening();
  };
}
