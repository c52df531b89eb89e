import type { QueuedWrite } from '@/stores/queue';
import { accidentWrites } from './accidents';
import { alertWrites } from './alerts';
import { auditWrites } from './audits';
import { findingWrites } from './findings';
import { iperWrites } from './iper';
import type { WriteKind } from './kind';
import { noticeWrites } from './notices';
import { signableWrites } from './signables';
import { witnessWrites } from './witnesses';
import { workforceWrites } from './workforce';

/** These names are stored on devices: never rename or remove one. */
export const writeKinds = {
  ...accidentWrites,
  ...alertWrites,
  ...auditWrites,
  ...findingWrites,
  ...iperWrites,
  ...noticeWrites,
  ...signableWrites,
  ...witnessWrites,
  ...workforceWrites,
};

export type WriteName = keyof typeof writeKinds;
export type BodyOf<Name extends WriteName> = (typeof writeKinds)[Name] extends WriteKind<infer Body> ? Body : never;

export function kindOf({ kind }: Pick<QueuedWrite, 'kind'>): WriteKind {
  return writeKinds[kind as WriteName];
}

export function fileKeysOf(write: Pick<QueuedWrite, 'kind' | 'body'>): string[] {
  return [...new Set(kindOf(write).fileKeys?.(write.body))];
}

export function countChanges(writes: QueuedWrite[]): number {
  return writes.reduce((total, write) => total + (kindOf(write).changes?.(write.body) ?? 1), 0);
}
