import type { Scope, Services } from './context';
import { sql } from './sql';

/** Background work on one record. It may run more than once, so it must be safe to repeat. */
export interface Job {
  name: string;
  run: (scope: Scope, recordId: string) => Promise<void>;
}

/** Background work on a timetable, run by one process at a time. */
export interface Routine {
  name: string;
  /** A crontab pattern, in UTC. */
  match: string;
  run: (services: Services) => Promise<void>;
}

export interface JobPayload {
  orgId: string;
  recordId: string;
}

// The most that the queue can count. Its backoff levels off at six hours, so this is decades.
const MAX_ATTEMPTS = 32_767;
const ATTEMPTS_BEFORE_FAILING = 2;

/** Joins the scope's transaction. Starting a job that is already waiting runs it now, once. */
export async function startJob(scope: Scope, job: Job, recordIds: string | string[], runAt?: Date): Promise<void> {
  const ids = [...new Set([recordIds].flat())];
  if (ids.length === 0) return;
  await sql(
    scope,
    `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
       SELECT ($name::text, json_build_object('orgId', $orgId::text, 'recordId', id), NULL, $runAt::timestamptz,
         ${MAX_ATTEMPTS}, $name || ':' || id, NULL, NULL)::graphile_worker.job_spec
       FROM unnest($ids::text[]) AS id))`,
    { name: job.name, orgId: scope.orgId, ids, runAt: runAt ?? null },
  );
}

/** Of these records, the ones whose job keeps failing. */
export async function failingJobs(scope: Scope, job: Job, recordIds: string[]): Promise<Set<string>> {
  if (recordIds.length === 0) return new Set();
  const rows = await sql<{ id: string }>(
    scope,
    `SELECT record.id FROM unnest($recordIds::text[]) AS record(id)
     JOIN graphile_worker.jobs ON key = $name || ':' || record.id
     WHERE attempts >= ${ATTEMPTS_BEFORE_FAILING} AND last_error IS NOT NULL`,
    { name: job.name, recordIds },
  );
  return new Set(rows.map((row) => row.id));
}
