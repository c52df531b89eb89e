import type { Alert, AlertInput, SocketMessage } from '@treile/domain';
import WebSocket from 'ws';
import { Account } from './client';
import { until } from './until';

/** A device on the live socket. It confirms nothing by itself. */
export async function connectLive({ url, token }: { url: string; token: string }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/live`);
  const messages: SocketMessage[] = [];
  const closed = new Promise<number>((done) => socket.on('close', done));
  socket.on('open', () => socket.send(JSON.stringify({ token })));
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  await Promise.race([closed, new Promise((ready, fail) => socket.once('message', ready).on('error', fail))]);
  const notices = () => messages.filter((message) => message.type === 'alert');
  const noticeOf = ({ id }: { id: string }) =>
    until('the notice', () => notices().find(({ alertId }) => alertId === id));
  return { socket, messages, closed, notices, noticeOf };
}

export function createAlert(
  account: Account,
  company: { id: string },
  details: Partial<AlertInput> = {},
): Promise<Alert> {
  return account.post('/alerts', {
    companyId: company.id,
    kind: 'medical',
    title: 'Desmayo en bodega',
    body: 'Es diabético',
    ...details,
  });
}
