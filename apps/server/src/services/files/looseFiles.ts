import type { Scope } from '../context';
import type { Routine } from '../jobs';
import { sql } from '../sql';
import { removeBytes } from './store';

async function removeUnheld(
  scope: Omit<Scope, 'orgId'>,
  condition: string,
  bind: Record<string, unknown>,
): Promise<void> {
  const files = await sql<{ id: string; sha256: string }>(
    scope,
    `DELETE FROM files WHERE ${condition} AND NOT EXISTS (SELECT FROM attachments WHERE file_key = files.id) RETURNING id, sha256`,
    bind,
  );
  for (const file of files) await removeBytes(scope.services, file);
}

/** Does nothing to a file that a record holds. */
export function discardFile(scope: Scope, id: string): Promise<void> {
  return removeUnheld(scope, 'id = $id AND org_id = $orgId', { id, orgId: scope.orgId });
}

/** Exports and abandoned imports, which may hold pay. Images stay: their write may still wait in a device's queue. */
export const clearLooseFiles: Routine = {
  name: 'clear_loose_files',
  match: '*/15 * * * *',
  run: (services) =>
    removeUnheld({ services }, 'width IS NULL AND uploader_id IS NOT NULL AND created_at < $before', {
      before: new Date(Date.now() - 2 * 3_600_000),
    }),
};
