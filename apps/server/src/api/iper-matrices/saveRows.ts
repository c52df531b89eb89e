import {
  changedFields,
  fitsScale,
  limits,
  reorder,
  riskLevel,
  riskOf,
  scaleLabels,
  supersedes,
  TOO_MANY_RISKS,
  type Instant,
  type Risk,
  type RowChanges,
} from '@treile/domain';
import { IperRows, type MatrixRow } from '../../database/models';
import { now } from '../../database/table';
import type { Work } from '../../services/context';
import { problems } from '../../services/problem';
import { pick } from '../../services/records';
import { sql } from '../../services/sql';

interface Stored {
  id: string;
  risk: Risk;
  editedAt: Instant;
  movedAt: Instant | null;
  removed: boolean;
}

type Rows = Map<string, Stored>;

async function loadRows({ orgId, transaction }: Work, matrixId: string, id: string[]): Promise<Rows> {
  const rows = await IperRows.findAll({ where: { id }, transaction });
  if (rows.some((row) => row.orgId !== orgId || row.matrixId !== matrixId)) throw problems.notFound();
  return new Map(rows.map((row) => [row.id, pick(row, ['id', 'risk', 'editedAt', 'movedAt', 'removed'])]));
}

/** The later edit wins, whichever arrives first. Both stay whole in the row's timeline. */
function edit(work: Work, rows: Rows, id: string, risk: Risk, editedAt: Instant): void {
  const current = rows.get(id);
  const wins = !current || supersedes({ ...risk, editedAt }, { ...current.risk, editedAt: current.editedAt });
  if (wins) rows.set(id, { movedAt: null, ...current, id, risk, editedAt, removed: false });
  if (!current) return work.log('iper_row', id, 'created', { after: risk });
  const data = { before: current.risk, after: risk, editedAt };
  if (wins && current.removed) work.log('iper_row', id, 'restored', data);
  else if (changedFields(current.risk, risk).length > 0) work.log('iper_row', id, wins ? 'updated' : 'overruled', data);
}

function remove(work: Work, matrixId: string, rows: Rows, id: string, editedAt: Instant): void {
  const current = rows.get(id);
  if (!current || editedAt < current.editedAt) return;
  rows.set(id, { ...current, editedAt, removed: true });
  if (current.removed) return;
  work.log('iper_row', id, 'deleted', { before: current.risk });
  // A removed row has no screen, so it is restored from the matrix's history.
  work.log('iper_matrix', matrixId, 'row_removed', { row: { id, ...current.risk } });
}

/** A move has a clock of its own, so it neither beats nor loses to an edit of the row's values. */
function takeMove(work: Work, rows: Rows, known: Rows, id: string, movedAt: Instant): boolean {
  const current = rows.get(id);
  if (!current || movedAt < (current.movedAt ?? '')) return false;
  rows.set(id, { ...current, movedAt });
  if (known.get(id)?.removed === false) work.log('iper_row', id, 'moved');
  return true;
}

/** Applies changes to the rows of a locked matrix, reading and writing only the rows that they name. */
export async function saveRows(
  work: Work,
  matrix: MatrixRow,
  { rows: edits = [], moves = [], removals = [] }: RowChanges,
): Promise<void> {
  const misfit = edits.findIndex((row) => !fitsScale(row, matrix.scale));
  if (misfit >= 0)
    throw problems.invalid(`Esta matriz usa la escala «${scaleLabels[matrix.scale]}».`, `rows[${misfit}].probability`);
  const latest = now();
  const when = ({ editedAt = work.deviceAt }: { editedAt?: Instant }): Instant =>
    editedAt < latest ? editedAt : latest;

  const known = await loadRows(
    work,
    matrix.id,
    [...edits, ...moves, ...removals].map(({ id }) => id),
  );
  const rows = new Map(known);
  for (const each of edits) edit(work, rows, each.id, riskOf(each), when(each));
  const taken = moves.filter((each) => takeMove(work, rows, known, each.id, when(each)));
  for (const each of removals) remove(work, matrix.id, rows, each.id, when(each));

  const changed = [...rows.values()].filter((row) => row !== known.get(row.id));
  if (changed.length === 0) return;
  const counts = { ...matrix.counts };
  for (const row of changed) {
    const before = known.get(row.id);
    if (before && !before.removed) counts[riskLevel(before.risk)] -= 1;
    if (!row.removed) counts[riskLevel(row.risk)] += 1;
  }
  if (Object.values(counts).reduce((total, count) => total + count) > limits.importRows)
    throw problems.invalid(TOO_MANY_RISKS, 'rows');

  const revision = matrix.revision + 1;
  await sql(
    work,
    `INSERT INTO iper_rows (org_id, matrix_id, revision, id, risk, edited_at, moved_at, removed)
     SELECT $orgId, $matrixId, $revision, * FROM jsonb_to_recordset($rows)
       AS changed(id uuid, risk jsonb, "editedAt" timestamptz, "movedAt" timestamptz, removed boolean)
     ON CONFLICT (id) DO UPDATE SET revision = excluded.revision, risk = excluded.risk, edited_at = excluded.edited_at,
       moved_at = excluded.moved_at, removed = excluded.removed WHERE iper_rows.matrix_id = excluded.matrix_id`,
    { orgId: work.orgId, matrixId: matrix.id, revision, rows: JSON.stringify(changed) },
  );
  const added = changed.filter(({ id }) => !known.has(id)).map(({ id }) => id);
  const reordered = taken.length > 0 || changed.some(({ id, removed }) => known.get(id)?.removed !== removed);
  const order = reordered && { orderRevision: revision, rowOrder: reorder([...matrix.rowOrder, ...added], taken) };
  await matrix.update({ revision, counts, updatedAt: latest, ...order }, { transaction: work.transaction });
}
