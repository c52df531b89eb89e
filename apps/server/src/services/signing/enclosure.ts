import type { EntityType, SignedContent } from '@treile/domain';
import { Files, type FileRow } from '../../database/models';
import type { Scope } from '../context';
import { findOwned } from '../records';

/** The file that a signer of `content` acknowledges, if its kind of record has one. */
export async function findEnclosure(scope: Scope, content: SignedContent): Promise<FileRow | undefined> {
  const signable = scope.services.catalog.signables[content.kind as EntityType];
  const fileKey = await signable?.findEnclosureKey?.(scope, content);
  return fileKey ? findOwned(scope, Files, fileKey) : undefined;
}
