import type { Instant } from '@treile/domain';
import { now } from '../../database/table';
import type { Audience, Scope, Work } from '../context';
import { announce } from '../live/news';
import { appendEntries, type NewEntry } from './chain';

export interface Author {
  /** Null for a person with no account. */
  id: string | null;
  name: string;
  deviceAt?: Instant;
  signInId?: string;
}

/** Runs `act` in one transaction that ends by appending what it logged. With no author, Treile itself acts. */
export function runWork<Result>(
  { services, orgId }: Scope,
  author: Author | null,
  act: (work: Work) => Promise<Result>,
): Promise<Result> {
  return services.db.transaction(async (transaction) => {
    const startedAt = now();
    const deviceAt = author?.deviceAt && author.deviceAt < startedAt ? author.deviceAt : startedAt;
    const byline = { actorId: author?.id ?? null, actorName: author?.name ?? null, deviceAt };
    const entries: NewEntry[] = [];
    let audience: Audience | undefined;
    const work: Work = {
      services,
      orgId,
      transaction,
      actorId: byline.actorId,
      deviceAt,
      log: (entityType, entityId, action, data = {}) =>
        void entries.push({ entityType, entityId, action, data, ...byline }),
      tellOnly: (only) => void (audience = only),
    };
    const result = await act(work);
    if (entries.length > 0) await announce(work, { type: 'changed', audience, exceptSignIn: author?.signInId });
    await appendEntries(work, entries);
    return result;
  });
}
