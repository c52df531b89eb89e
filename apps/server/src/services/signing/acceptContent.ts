import { isDeepStrictEqual } from 'node:util';
import type { Party, SignedContent } from '@treile/domain';
import { TimelineEntries } from '../../database/models';
import type { Scope } from '../context';
import { problems } from '../problem';

async function wasOnce(scope: Scope, entityId: string, field: keyof Party, value: unknown): Promise<boolean> {
  if (typeof value !== 'string') return false;
  const where = { orgId: scope.orgId, entityId, [`data.before.${field}`]: value };
  return (await TimelineEntries.count({ where, transaction: scope.transaction })) > 0;
}

/**
 * Checks what a signer saw against the record as it stands, and returns the content to store. The facts must be the
 * same. A name or RUT may be an earlier one, if the timeline shows that the party had it.
 */
export async function acceptContent<Facts>(
  scope: Scope,
  current: SignedContent<Facts>,
  seen: SignedContent,
): Promise<SignedContent<Facts>> {
  const changed = problems.conflict(
    'content_changed',
    'El registro cambió después de que se tomó la firma. Revíselo y vuelva a firmar.',
  );
  if (seen.format !== current.format || seen.kind !== current.kind || !isDeepStrictEqual(seen.facts, current.facts))
    throw changed;

  const parties = structuredClone(current.parties);
  for (const [id, party] of Object.entries(parties)) {
    for (const field of Object.keys(party) as (keyof Party)[]) {
      const value = seen.parties?.[id]?.[field];
      if (value !== party[field] && !(await wasOnce(scope, id, field, value))) throw changed;
      party[field] = value as string;
    }
  }
  return { ...current, parties };
}
