import type { Scope } from '../context';
import type { Routine } from '../jobs';
import { sql } from '../sql';
import { removeBytes } from './store';

const UNHELD = 'NOT EXISTS (SELECT FROM attachments WHERE file_key = files.id)';

/** Exports and abandoned imports, which may hold pay. Images stay: their write may still wait in a device's queue. */
export const SHORT_LIVED = `width IS NULL AND uploader_id IS NOT NULL AND ${UNHELD}`;

async function removeWhere(
  scope: Omit<Scope, 'orgId'>,
  condition: string,
  bind: Record<string, unknown>,
): Promise<void> {
  const files = await sql<{ id: string; sha256: string }>(
    scope,
    `DELETE FROM files WHERE ${condition} RETURNING id, sha256`,
    bind,
  );
  for (const file of files) await removeBytes(scope.services, file);
}

/** Does nothing to a file that a record holds. */
export function discardFile(scope: Scope, id: string): Promise<void> {
  return removeWhere(scope, `id = $id AND org_id = $orgId AND ${UNHELD}`, { id, orgId: scope.orgId });
}

export const clearLooseFiles: Routine = {
  name: 'clear_loose_files',
  match: '*/15 * * * *',
  run: (services) =>
    removeWhere({ services }, `${SHORT_LIVED} AND created_at < $before`, {
      before: new Date(Date.now() - 2 * 3_600_000),
    }),
};
