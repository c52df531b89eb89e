import type { Accident, AccidentKind, AccidentState, Criterion, NodeKind } from '@treile/domain';
import { column, defineTable, owned } from '../table';
import { signable } from './signables';

export const Accidents = defineTable('accidents', {
  ...owned,
  companyId: column.id,
  siteId: column.id.nullable(),
  workerId: column.id.nullable(),
  alertId: column.id.nullable(),
  kind: column.choice<AccidentKind>(),
  occurredAt: column.instant,
  learnedAt: column.instant.nullable(),
  description: column.text,
  photoKeys: column.ids.default(() => []),
  criteria: column.json<Criterion[]>().default(() => []),
  fatal: column.boolean.default(false),
  steps: column.json<Accident['steps']>().default(() => ({})),
  diatFolio: column.text.default(''),
  lostDays: column.integer.default(0),
  chargedDays: column.integer.default(0),
  state: column.choice<AccidentState>().default('reported'),
  version: column.integer.default(1),
  archivedAt: column.instant.nullable(),
});
export type AccidentRow = InstanceType<typeof Accidents>;

export const CauseNodes = defineTable('cause_nodes', {
  ...owned,
  accidentId: column.id,
  parentId: column.id.nullable(),
  otherEffectIds: column.ids,
  text: column.text,
  kind: column.choice<NodeKind>(),
  permanent: column.boolean,
  label: column.text,
});
export type CauseNodeRow = InstanceType<typeof CauseNodes>;

export const WitnessStatements = defineTable('witness_statements', {
  ...signable,
  accidentId: column.id,
  about: column.text,
  workerId: column.id.nullable(),
  name: column.text,
  email: column.text.nullable(),
  phone: column.text.nullable(),
  text: column.text,
});
