import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, type Runner, type Task, type WorkerEvents } from 'graphile-worker';
import pg from 'pg';
import { GuardedClient } from '../database/GuardedClient';
import type { Services } from './context';
import type { Job, JobPayload, Routine } from './jobs';
import { sql } from './sql';

const HEARTBEAT_INTERVAL_MS = 4000;
const HEARTBEAT_TIMEOUT = "interval '16 seconds'";

/** Stores a heartbeat for `busyPoolId`, and unlocks the jobs of pools without one. The queue alone would wait four hours. */
async function freeAbandonedJobs(services: Services, busyPoolId?: string): Promise<void> {
  if (busyPoolId)
    await sql(
      { services },
      'INSERT INTO busy_job_pools VALUES ($busyPoolId, now()) ON CONFLICT (id) DO UPDATE SET seen_at = now()',
      { busyPoolId },
    );
  await sql(
    { services },
    `WITH forgotten AS (DELETE FROM busy_job_pools WHERE seen_at < now() - ${HEARTBEAT_TIMEOUT})
     SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by)) FROM graphile_worker.jobs
     WHERE locked_at < now() - ${HEARTBEAT_TIMEOUT} AND locked_by NOT IN (SELECT id FROM busy_job_pools WHERE seen_at >= now() - ${HEARTBEAT_TIMEOUT})
     HAVING count(*) > 0`,
  );
}

/** Runs jobs until the returned function is called, which waits for those under way. */
export async function runJobs(services: Services, jobs: Job[], routines: Routine[]): Promise<() => Promise<void>> {
  const { logger } = services;
  const pgPool = new pg.Pool({ connectionString: services.databaseUrl, max: 4, Client: GuardedClient });
  let runner: Promise<Runner> | undefined;
  let poolId = '';
  let activeJobCount = 0;

  const createTask = (name: string, handle: (payload: JobPayload) => Promise<void>): [string, Task] => [
    name,
    (payload): Promise<void> => {
      activeJobCount += 1;
      return handle(payload as JobPayload).finally(() => (activeJobCount -= 1));
    },
  ];
  const taskList = Object.fromEntries([
    ...jobs.map((job) => createTask(job.name, ({ orgId, recordId }) => job.run({ services, orgId }, recordId))),
    ...routines.map((routine) => createTask(routine.name, () => routine.run(services))),
  ]);

  // A runner that fails to query the queue is stopped, and the next heartbeat starts another.
  function ensureRunner(): Promise<Runner> {
    if (runner) return runner;
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => (poolId = workerPool.id));
    const started = run({
      pgPool,
      concurrency: 4,
      noHandleSignals: true,
      // Unbatched, a failure to store a job's outcome is an unhandled rejection that ends the process. Batched, it stops only the runner.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      events,
      taskList,
      parsedCronItems: parseCronItems(
        routines.map(({ name, match }) => ({ task: name, match, options: { backfillPeriod: 0, jobKey: name } })),
      ),
      logger: new Logger(() => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message)),
    });
    const discardRunner = (): void => {
      if (runner === started) runner = undefined;
    };
    const stopFailedRunner = (): void => {
      if (runner !== started) return;
      discardRunner();
      void started.then((failed) => failed.stop()).catch(warn);
    };
    // After a second fatal error the runner's `promise` never settles, so its replacement must not wait for it.
    events.on('pool:fatalError', stopFailedRunner);
    // A runner caches its first query for task ids even when it rejects, and then never gets a job.
    events.on('worker:getJob:error', stopFailedRunner);
    void started
      .then(({ promise }) => promise)
      .catch(warn)
      .finally(discardRunner);
    runner = started;
    return started;
  }
  const warn = (error: Error): void => logger.warn(`Jobs are waiting for the database: ${error.message}`);

  // graphile-worker requires both listeners on a pool that it is given.
  pgPool.on('error', warn).on('connect', (client) => client.on('error', warn));

  await ensureRunner();
  const heartbeat = setInterval(
    () =>
      void Promise.all([ensureRunner(), freeAbandonedJobs(services, activeJobCount > 0 ? poolId : undefined)]).catch(
        warn,
      ),
    HEARTBEAT_INTERVAL_MS,
  );
  return async () => {
    clearInterval(heartbeat);
    await runner?.then((running) => running.stop()).catch(warn);
    await pgPool.end();
  };
}
