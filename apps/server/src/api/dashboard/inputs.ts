import {
  addMonths,
  chileDay,
  lastTwelveMonths,
  monthOf,
  type Accident,
  type Day,
  type Exposure,
  type ExposureField,
  type Injury,
  type Period,
  type PeriodQuery,
  type Sex,
} from '@treile/domain';
import { MonthsWorked } from '../../database/models';
import type { Call, Scope } from '../../services/context';
import { problems } from '../../services/problem';
import { findAllOwned } from '../../services/records';
import { sql } from '../../services/sql';
import { findCompany } from '../companies/queries';

const LONGEST_PERIOD_YEARS = 30;

export type CompanyPeriod = Period & { companyId: string };

export async function periodAsked(call: Call, { companyId, ...ends }: PeriodQuery): Promise<CompanyPeriod> {
  await findCompany(call, companyId);
  const to = ends.to ?? chileDay();
  const from = ends.from ?? lastTwelveMonths(to).from;
  if (from > to) throw problems.invalid('El período termina antes de empezar.', 'to');
  if (addMonths(from, 12 * LONGEST_PERIOD_YEARS) < to)
    throw problems.invalid(`El período puede abarcar hasta ${LONGEST_PERIOD_YEARS} años.`, 'from');
  return { companyId, from, to };
}

export type DatedAccident = Injury & Pick<Accident, 'kind' | 'fatal'> & { sex: Sex | null };

/** Archived ones too. */
export function accidentsIn(scope: Scope, period: CompanyPeriod): Promise<DatedAccident[]> {
  return sql(
    scope,
    `SELECT chile_day(occurred_at) AS day, kind, fatal, lost_days AS "lostDays", charged_days AS "chargedDays",
       (SELECT sex FROM workers WHERE workers.id = worker_id)
     FROM accidents WHERE company_id = $companyId AND chile_day(occurred_at) BETWEEN $from AND $to`,
    { ...period },
  );
}

/** A month with no headcount of its own takes the company's declared one as it stood then. */
export async function exposuresOf(
  scope: Scope,
  companyId: string,
): Promise<Record<'all' | 'female' | 'male', Exposure>> {
  const [rows, declared] = await Promise.all([
    findAllOwned(scope, MonthsWorked, { where: { companyId }, raw: true }),
    sql<{ since: Day; count: number }>(
      scope,
      `SELECT chile_day(device_at) AS since, (data #>> '{after,workerCount}')::int AS count FROM timeline_entries
       WHERE entity_id = $companyId AND entity_type = 'company' AND (data #>> '{after,workerCount}')::int > 0 ORDER BY seq`,
      { companyId },
    ),
  ]);
  const entered = new Map(rows.map((row) => [row.month, row]));
  const valueOf = (month: Day, name: ExposureField): number | null => entered.get(month)?.[name] ?? null;
  const declaredIn = (month: Day): number | null =>
    (declared.findLast(({ since }) => monthOf(since) <= month) ?? declared[0])?.count ?? null;
  return {
    all: (month) => ({ hours: valueOf(month, 'hours'), workers: valueOf(month, 'workers') ?? declaredIn(month) }),
    female: (month) => ({ hours: valueOf(month, 'femaleHours'), workers: valueOf(month, 'femaleWorkers') }),
    male: (month) => ({ hours: valueOf(month, 'maleHours'), workers: valueOf(month, 'maleWorkers') }),
  };
}
