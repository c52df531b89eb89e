import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, type Runner, type Task, type WorkerEvents } from 'graphile-worker';
import type { Services } from './context';
import type { Job, JobPayload, Routine } from './jobs';
import { sql } from './sql';

const TEND_EVERY_MS = 4000;
const SILENT_FOR = "interval '16 seconds'";

/** A process that runs jobs says so. The jobs of one that fell silent are freed, where the queue would wait four hours. */
async function freeAbandonedJobs(services: Services, busyPoolId?: string): Promise<void> {
  if (busyPoolId)
    await sql(
      { services },
      'INSERT INTO busy_job_pools VALUES ($busyPoolId, now()) ON CONFLICT (id) DO UPDATE SET seen_at = now()',
      { busyPoolId },
    );
  await sql(
    { services },
    `WITH forgotten AS (DELETE FROM busy_job_pools WHERE seen_at < now() - ${SILENT_FOR})
     SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by)) FROM graphile_worker.jobs
     WHERE locked_at < now() - ${SILENT_FOR} AND locked_by NOT IN (SELECT id FROM busy_job_pools WHERE seen_at >= now() - ${SILENT_FOR})
     HAVING count(*) > 0`,
  );
}

/** Runs jobs until the returned function is called, which waits for those under way. */
export async function runJobs(services: Services, jobs: Job[], routines: Routine[]): Promise<() => Promise<void>> {
  const { logger } = services;
  const events: WorkerEvents = new EventEmitter();
  let runner: Promise<Runner> | undefined;
  let poolId = '';
  let underWay = 0;
  events.on('pool:create', ({ workerPool }) => (poolId = workerPool.id));

  const task = (name: string, act: (payload: JobPayload) => Promise<void>): [string, Task] => [
    name,
    (payload): Promise<void> => {
      underWay += 1;
      return act(payload as JobPayload).finally(() => (underWay -= 1));
    },
  ];
  const taskList = Object.fromEntries([
    ...jobs.map((job) => task(job.name, ({ orgId, recordId }) => job.run({ services, orgId }, recordId))),
    ...routines.map((routine) => task(routine.name, () => routine.run(services))),
  ]);

  // A runner that cannot reach the database for long shuts itself down, and is then started again.
  function ensureRunner(): Promise<Runner> {
    if (runner) return runner;
    runner = run({
      connectionString: services.databaseUrl,
      concurrency: 4,
      maxPoolSize: 4,
      noHandleSignals: true,
      events,
      taskList,
      parsedCronItems: parseCronItems(
        routines.map(({ name, match }) => ({ task: name, match, options: { backfillPeriod: 0, jobKey: name } })),
      ),
      logger: new Logger(() => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message)),
    });
    void runner
      .then(({ promise }) => promise)
      .catch(warn)
      .finally(() => (runner = undefined));
    return runner;
  }
  const warn = (error: Error): void => logger.warn(`Jobs are waiting for the database: ${error.message}`);

  await ensureRunner();
  const tending = setInterval(
    () =>
      void Promise.all([ensureRunner(), freeAbandonedJobs(services, underWay > 0 ? poolId : undefined)]).catch(warn),
    TEND_EVERY_MS,
  );
  return async () => {
    clearInterval(tending);
    await runner?.then((running) => running.stop()).catch(warn);
  };
}
