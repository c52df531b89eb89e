import { randomUUID } from 'node:crypto';
import type { Attributes } from 'sequelize';
import { TimelineHeads, type TimelineEntryRow } from '../../database/models';
import { now } from '../../database/table';
import type { Scope } from '../context';
import { hashJson } from '../hash';
import { sql } from '../sql';

type Entry = Attributes<TimelineEntryRow>;
export type NewEntry = Omit<Entry, 'id' | 'orgId' | 'seq' | 'at' | 'hash'>;

export interface ChainHead {
  seq: number;
  hash: string;
}

export const CHAIN_START: ChainHead = { seq: 0, hash: '0'.repeat(64) };

export function entryHash(entry: Omit<Entry, 'hash'>, previousHash: string): string {
  const { id, orgId, seq, entityType, entityId, actorId, actorName, action, data, at, deviceAt } = entry;
  return hashJson({
    id,
    orgId,
    seq,
    entityType,
    entityId,
    actorId,
    actorName,
    action,
    data,
    at,
    deviceAt,
    previousHash,
  });
}

export async function chainHead(scope: Scope): Promise<ChainHead> {
  const { seq, hash } = (await TimelineHeads.findByPk(scope.orgId, { transaction: scope.transaction })) ?? CHAIN_START;
  return { seq, hash };
}

/** Locks the organization's head until commit, so it must be a transaction's last step. */
export async function appendEntries(scope: Scope, entries: NewEntry[]): Promise<void> {
  if (entries.length === 0) return;
  const { orgId } = scope;
  let [head = CHAIN_START] = await sql<ChainHead>(
    scope,
    `INSERT INTO timeline_heads VALUES ($orgId, $seq, $hash)
     ON CONFLICT (org_id) DO UPDATE SET seq = timeline_heads.seq RETURNING seq, hash`,
    { orgId, ...CHAIN_START },
  );
  const at = now();
  const chained = entries.map((entry) => {
    const numbered = { ...entry, id: randomUUID(), orgId, seq: head.seq + 1, at };
    head = { seq: numbered.seq, hash: entryHash(numbered, head.hash) };
    return { ...numbered, hash: head.hash };
  });
  await sql(
    scope,
    `WITH moved AS (UPDATE timeline_heads SET seq = $seq, hash = $hash WHERE org_id = $orgId)
     INSERT INTO timeline_entries (id, org_id, seq, entity_type, entity_id, actor_id, actor_name, action, data, at, device_at, hash)
     SELECT * FROM jsonb_to_recordset($entries) AS entry(id uuid, "orgId" uuid, seq int, "entityType" text,
       "entityId" uuid, "actorId" uuid, "actorName" text, action text, data jsonb, at timestamptz, "deviceAt" timestamptz, hash text)`,
    { orgId, ...head, entries: JSON.stringify(chained) },
  );
}
