import { randomBytes } from 'node:crypto';
import type { Instant } from '@treile/domain';
import { SecretLinks, type SecretLinkRow } from '../database/models';
import { now } from '../database/table';
import type { Scope, Work } from './context';
import { sha256 } from './hash';

type LinkTarget = Pick<SecretLinkRow, 'purpose' | 'targetId'>;

/** Makes a random token and stores only its hash. Send the token once that is committed, and keep no copy. */
export async function makeLink({ orgId, transaction }: Scope, target: LinkTarget, expiresAt: Instant): Promise<string> {
  const token = randomBytes(24).toString('base64url');
  await SecretLinks.create({ ...target, orgId, tokenHash: sha256(token), expiresAt }, { transaction });
  return token;
}

/** Finding a link spends nothing. */
export function findLink(purpose: LinkTarget['purpose'], token: string): Promise<SecretLinkRow | null> {
  return SecretLinks.findOne({ where: { purpose, tokenHash: sha256(token) } });
}

export function linkState(link: SecretLinkRow): 'live' | 'spent' | 'expired' {
  if (link.spentAt) return 'spent';
  return link.expiresAt > now() ? 'live' : 'expired';
}

export async function revokeLinks(
  { transaction }: Work,
  purpose: LinkTarget['purpose'],
  targetId: string[],
): Promise<SecretLinkRow[]> {
  const [, links] = await SecretLinks.update(
    { spentAt: now() },
    { where: { purpose, targetId, spentAt: null }, returning: true, transaction },
  );
  return links;
}

/** Spends every link to the same target. Of two requests at once, the second waits, finds none left and gets false. */
export async function spendLink(work: Work, { purpose, targetId, tokenHash }: SecretLinkRow): Promise<boolean> {
  return (await revokeLinks(work, purpose, [targetId])).some((link) => link.tokenHash === tokenHash);
}
