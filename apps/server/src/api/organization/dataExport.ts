import { Readable } from 'node:stream';
import { chileDay } from '@treile/domain';
import { object } from 'yup';
import type { FileRow } from '../../database/models';
import { safeName, storedEntry, type ArchiveEntry } from '../../services/archives';
import type { Scope } from '../../services/context';
import { eachRow } from '../../services/eachRow';
import { sql } from '../../services/sql';
import { archiveModule } from '../archives/archiveModule';
import type { ApiModule } from '../module';

/** These hold secrets or the server's own bookkeeping. */
const UNEXPORTED = ['sign_ins', 'secret_links', 'timeline_heads', 'signable_columns', 'archives', 'integrity_checks'];

const CLOSED_ALERTS =
  "(SELECT id FROM alerts WHERE org_id = $orgId AND kind = 'medical' AND NOT jsonb_exists(target_roles, 'admin'))";
const alertColumns: Record<string, string> = { alerts: 'id', alert_notices: 'alert_id', comments: 'entity_id' };

const HELD_FILES = `SELECT * FROM files WHERE org_id = $orgId
  AND EXISTS (SELECT FROM attachments WHERE file_key = files.id AND entity_id NOT IN ${CLOSED_ALERTS})`;

const ownQueries: Record<string, string> = {
  organizations: 'SELECT * FROM organizations WHERE id = $orgId',
  audits:
    'SELECT *, (SELECT json_agg(audit_answers) FROM audit_answers WHERE audit_id = id) AS answers FROM audits WHERE org_id = $orgId',
  files: HELD_FILES,
};

async function* tableLines(scope: Scope, table: string): AsyncGenerator<string> {
  const open = table in alertColumns ? `${alertColumns[table]} NOT IN ${CLOSED_ALERTS}` : 'true';
  const rows = ownQueries[table] ?? `SELECT * FROM "${table}" WHERE org_id = $orgId AND ${open}`;
  // An entry about a closed alert gives only its link in the chain.
  const line =
    table === 'timeline_entries'
      ? `CASE WHEN entity_id IN ${CLOSED_ALERTS} THEN json_build_object('seq', seq, 'hash', hash) ELSE to_json(own) END`
      : 'to_json(own)';
  for await (const { text } of eachRow<{ id: string; text: string }>(
    scope,
    `SELECT id, (${line})::text AS text FROM (${rows}) AS own`,
  ))
    yield `${text}\n`;
}

async function exportEntries(scope: Scope): Promise<ArchiveEntry[]> {
  const found = await sql<{ name: string }>(
    scope,
    "SELECT table_name::text AS name FROM information_schema.columns WHERE table_schema = current_schema AND column_name = 'org_id' ORDER BY 1",
  );
  const tables = ['organizations', ...found.map(({ name }) => name)].filter((name) => !UNEXPORTED.includes(name));
  const entries = tables.map((name): ArchiveEntry => ({
    name: `data/${name}.jsonl`,
    compress: true,
    open: () => Readable.from(tableLines(scope, name), { objectMode: false }),
  }));
  for await (const file of eachRow<FileRow>(scope, HELD_FILES))
    entries.push(storedEntry(scope.services, `files/${file.id}/${safeName(file.name) || 'archivo'}`, file));
  return entries;
}

export const dataExports: ApiModule = archiveModule({
  kind: 'data_export',
  path: '/data-exports',
  permission: 'organization.keep',
  schema: object(),
  describe: async () => ({
    name: `Datos de Treile ${chileDay()}`,
    from: chileDay(),
    to: chileDay(),
    companyId: null,
    workerId: null,
  }),
  entriesOf: exportEntries,
  linkDays: 1 / 24,
});
