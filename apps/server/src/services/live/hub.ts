import { LIVE_SIGNED_OUT, type AlertNotice, type SocketMessage, type User } from '@treile/domain';
import type { WebSocket } from 'ws';
import type { Services } from '../context';
import { groupBy } from '../records';
import { sql } from '../sql';
import type { HeardNews } from './news';

/** The notices that each of these sign-ins has yet to confirm. */
export type NoticeSource = (
  services: Services,
  signInIds: string[],
) => Promise<{ signInId: string; notice: AlertNotice }[]>;

export interface LiveDevice {
  socket: WebSocket;
  user: User;
  signInId: string;
  /** Notices that went out on this socket. */
  sent: Set<string>;
}

const RETRY_MS = 1000;
const CHANGE_PACE_MS = 250;

export const tell = ({ socket }: Pick<LiveDevice, 'socket'>, message: SocketMessage): void =>
  socket.send(JSON.stringify(message));

/** The devices connected to this process. */
export class LiveHub {
  private readonly devices = new Set<LiveDevice>();
  private readonly outdated = new Set<LiveDevice>();

  constructor(
    private readonly services: Services,
    private readonly unconfirmed: NoticeSource,
  ) {}

  join(device: LiveDevice): void {
    this.devices.add(device);
    device.socket.on('close', () => this.devices.delete(device));
    tell(device, { type: 'ready' });
    this.update([device]);
  }

  readonly hear = (news: HeardNews): void => {
    const devices = [...this.devices].filter(({ user }) => user.orgId === news.orgId);
    if (news.type !== 'changed') return this.update(devices);
    const { audience, exceptSignIn } = news;
    this.refresh(
      devices.filter(
        ({ user, signInId }) =>
          signInId !== exceptSignIn && (!audience || audience.userId === user.id || audience.roles.includes(user.role)),
      ),
    );
  };

  readonly catchUp = (): void => {
    this.update([...this.devices]);
    this.refresh([...this.devices]);
  };

  private refresh(devices: LiveDevice[]): void {
    if (this.outdated.size === 0 && devices.length > 0)
      setTimeout(() => {
        for (const device of this.outdated) tell(device, { type: 'changed' });
        this.outdated.clear();
      }, CHANGE_PACE_MS).unref();
    for (const device of devices) this.outdated.add(device);
  }

  private update(asked: LiveDevice[]): void {
    const devices = asked.filter((device) => this.devices.has(device));
    if (devices.length === 0) return;
    Promise.all([this.deliver(devices), this.dismissSignedOut(devices)]).catch((error: Error) => {
      this.services.logger.warn(`Live delivery will try again: ${error.message}`);
      setTimeout(() => this.update(devices), RETRY_MS).unref();
    });
  }

  private async deliver(devices: LiveDevice[]): Promise<void> {
    const bySignIn = groupBy(devices, ({ signInId }) => signInId);
    for (const { signInId, notice } of await this.unconfirmed(this.services, [...bySignIn.keys()])) {
      for (const device of bySignIn.get(signInId) ?? []) {
        if (!device.sent.has(notice.id)) tell(device, notice);
        device.sent.add(notice.id);
      }
    }
  }

  private async dismissSignedOut(devices: LiveDevice[]): Promise<void> {
    const ids = devices.map(({ signInId }) => signInId);
    const rows = await sql<{ id: string }>(
      { services: this.services },
      'SELECT id FROM sign_ins WHERE id = ANY($ids) AND expires_at > now()',
      { ids },
    );
    const valid = new Set(rows.map(({ id }) => id));
    for (const { signInId, socket } of devices) if (!valid.has(signInId)) socket.close(LIVE_SIGNED_OUT);
  }
}
