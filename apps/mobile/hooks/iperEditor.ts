import { rated, riskOf, riskSchema, type IperRow, type Risk, type RiskField, type RowChanges } from '@treile/domain';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import { now } from '@/services/clock';
import { drafts } from '@/services/drafts';
import { enqueue } from '@/services/queue/enqueue';
import { localRecord } from '@/stores/records';

/** A row with the one above it, or null at the top. */
export interface Placed {
  row: IperRow;
  afterId: string | null;
}

interface EditorState {
  /** Rows that cannot be saved yet. They stay on the device, shown in their place. */
  unsaved: Placed[];
  /** What Undo brings back, the latest last. */
  removed: Placed[];
  /** The grid's open cell. */
  cell: { id: string; field: RiskField } | null;
}

export interface MatrixEditor {
  store: StoreApi<EditorState>;
  rows: () => IperRow[];
  /** Adds rows under `afterId`, and resolves to their ids. */
  insert: (risks: Risk[], afterId: string | null) => Promise<string[]>;
  change: (ids: string[], change: Partial<Risk>) => Promise<void>;
  restore: (id: string, risk: Risk) => Promise<void>;
  move: (id: string, afterId: string | null) => Promise<void>;
  remove: (id: string) => Promise<void>;
  undo: () => Promise<void>;
}

const ROWS_PER_WRITE = 100;

export function withUnsaved(saved: IperRow[], unsaved: Placed[]): IperRow[] {
  if (unsaved.length === 0) return saved;
  const rows = [...saved];
  for (const { row, afterId } of unsaved) {
    const at = rows.findIndex(({ id }) => id === row.id);
    if (at >= 0) rows[at] = row;
    else rows.splice(afterId ? rows.findIndex(({ id }) => id === afterId) + 1 || rows.length : 0, 0, row);
  }
  return rows;
}

/** An edit is later than the values that it replaces, whatever this device's clock says. */
function stampAfter({ editedAt }: IperRow): string {
  return now() > editedAt ? now() : new Date(Date.parse(editedAt) + 1).toISOString();
}

export function createMatrixEditor(matrixId: string): MatrixEditor {
  const draftName = `iper-rows/${matrixId}`;
  const store = createStore<EditorState>(() => ({ unsaved: [], removed: [], cell: null }));
  // Each step builds on the last one's result, however fast they come.
  const steps = new Mutex();
  void steps.runExclusive(async () => store.setState({ unsaved: (await drafts.read<Placed[]>(draftName)) ?? [] }));

  const saved = (): IperRow[] => localRecord('iper-matrices', matrixId)?.rows ?? [];
  const rows = (): IperRow[] => withUnsaved(saved(), store.getState().unsaved);
  const send = (changes: RowChanges): Promise<void> =>
    enqueue(
      'iper_matrix.rows',
      { recordId: matrixId, label: localRecord('iper-matrices', matrixId)?.name ?? '' },
      changes,
    );
  const placesOf = (ids: string[]): Placed[] =>
    rows().flatMap((row, index, all) => (ids.includes(row.id) ? { row, afterId: all[index - 1]?.id ?? null } : []));

  async function keepUnsaved(withoutIds: string[], added: Placed[] = []): Promise<void> {
    const before = store.getState().unsaved;
    const staying = before.flatMap(
      (each) => added.find(({ row }) => row.id === each.row.id) ?? (withoutIds.includes(each.row.id) ? [] : each),
    );
    const unsaved = [...new Set([...staying, ...added])];
    if (before.length + unsaved.length === 0) return;
    await drafts.write(draftName, unsaved);
    store.setState({ unsaved });
  }

  /** The server knows nothing of unsaved rows, so a place under one is named by the saved row above it. */
  function savedAnchor(afterId: string | null, unsaved: Placed[]): string | null {
    const draft = saved().some(({ id }) => id === afterId) ? undefined : unsaved.find(({ row }) => row.id === afterId);
    return draft
      ? savedAnchor(
          draft.afterId,
          unsaved.filter((other) => other !== draft),
        )
      : afterId;
  }

  async function save(placed: Placed[]): Promise<void> {
    const valid = placed.filter(({ row }) => riskSchema.isValidSync(row));
    const invalid = placed.filter((each) => !valid.includes(each));
    const known = new Set(saved().map(({ id }) => id));
    const unsaved = [...invalid, ...store.getState().unsaved];
    for (let start = 0; start < valid.length; start += ROWS_PER_WRITE) {
      const part = valid.slice(start, start + ROWS_PER_WRITE);
      await send({
        rows: part.map(({ row }) => ({ ...row, editedAt: stampAfter(row) })),
        moves: part
          .filter(({ row }) => !known.has(row.id))
          .map(({ row, afterId }) => ({ id: row.id, afterId: savedAnchor(afterId, unsaved), editedAt: now() })),
      });
    }
    await keepUnsaved(
      valid.map(({ row }) => row.id),
      invalid,
    );
  }

  const asRow = (id: string, risk: Risk): IperRow => rated({ ...riskOf(risk), id, editedAt: now() });

  return {
    store,
    rows,
    insert: (risks, afterId) =>
      steps.runExclusive(async () => {
        const added = risks.map((risk) => asRow(randomUUID(), risk));
        await save(added.map((row, index) => ({ row, afterId: added[index - 1]?.id ?? afterId })));
        return added.map(({ id }) => id);
      }),
    change: (ids, change) =>
      steps.runExclusive(() =>
        save(placesOf(ids).map(({ row, afterId }) => ({ row: rated({ ...row, ...change }), afterId }))),
      ),
    restore: (id, risk) =>
      steps.runExclusive(() => save([{ row: asRow(id, risk), afterId: rows().at(-1)?.id ?? null }])),
    move: (id, afterId) =>
      steps.runExclusive(() =>
        saved().some((row) => row.id === id)
          ? send({ moves: [{ id, afterId: savedAnchor(afterId, store.getState().unsaved), editedAt: now() }] })
          : keepUnsaved(
              [],
              placesOf([id]).map(({ row }) => ({ row, afterId })),
            ),
      ),
    remove: (id) =>
      steps.runExclusive(async () => {
        const removed = [...store.getState().removed, ...placesOf([id])];
        const known = saved().find((row) => row.id === id);
        if (known) await send({ removals: [{ id, editedAt: stampAfter(known) }] });
        await keepUnsaved([id]);
        store.setState({ removed });
      }),
    undo: () =>
      steps.runExclusive(async () => {
        const { removed } = store.getState();
        await save(removed.slice(-1));
        store.setState({ removed: removed.slice(0, -1) });
      }),
  };
}

/** A new row, in the same task as the one above it. */
export function blankRisk(above?: Risk): Risk {
  const { process = '', task = '', jobPosition = '', routine = true } = above ?? {};
  return {
    process,
    task,
    jobPosition,
    routine,
    hazard: '',
    risk: '',
    probability: 0,
    consequence: 0,
    controls: '',
    family: null,
    controlKind: null,
    note: '',
  };
}
