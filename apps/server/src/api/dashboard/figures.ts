import {
  chileDay,
  isWithin,
  lastTwelveMonths,
  monthOf,
  monthsFrom,
  monthsIn,
  percentOf,
  ratesFor,
  sumOf,
  type Dashboard,
  type Day,
  type Period,
} from '@treile/domain';
import type { Call } from '../../services/context';
import { pick } from '../../services/records';
import { sql } from '../../services/sql';
import { alertIsVisible } from '../alerts/queries';
import { accidentsIn, exposuresOf, type CompanyPeriod } from './inputs';
import { trainingCoverage } from './training';

type OpenWork = Pick<Dashboard, 'openActions' | 'overdueActions' | 'openAlerts' | 'unattendedAlerts'>;

interface AuditDay {
  day: Day;
  signed: number;
  scored: number;
  total: number;
}

function auditDays(call: Call, period: CompanyPeriod): Promise<AuditDay[]> {
  return sql(
    call,
    `SELECT period_day AS day, count(*)::int AS signed, count(compliance_pct)::int AS scored, coalesce(sum(compliance_pct), 0) AS total
     FROM audits WHERE company_id = $companyId AND state = 'signed' AND superseded_at IS NULL AND period_day BETWEEN $from AND $to
     GROUP BY period_day`,
    { ...period },
  );
}

async function openWork(call: Call, companyId: string): Promise<OpenWork> {
  const [counts] = await sql<OpenWork>(
    call,
    `SELECT * FROM
       (SELECT count(*)::int AS "openActions", (count(*) FILTER (WHERE due_date < $today))::int AS "overdueActions"
        FROM findings WHERE company_id = $companyId AND progress <> 'closed' AND withdrawn_at IS NULL AND source_type <> 'programme') AS actions,
       (SELECT count(*)::int AS "openAlerts", (count(*) FILTER (WHERE state = 'open'))::int AS "unattendedAlerts"
        FROM alerts WHERE company_id = $companyId AND state <> 'resolved' AND ${alertIsVisible(call)}) AS alerts`,
    { companyId, today: chileDay() },
  );
  return counts as OpenWork;
}

function compliance(
  days: AuditDay[],
  period: Period,
): { mean: number | null; signedAudits: number; scoredAudits: number } {
  const within = days.filter(({ day }) => isWithin(day, period));
  const scoredAudits = sumOf(within, ({ scored }) => scored);
  return {
    mean: scoredAudits > 0 ? sumOf(within, ({ total }) => total) / scoredAudits : null,
    signedAudits: sumOf(within, ({ signed }) => signed),
    scoredAudits,
  };
}

/** The trend is the twelve months that end with the period, or with today if that comes first. */
export async function dashboardFor(call: Call, { companyId, ...period }: CompanyPeriod): Promise<Dashboard> {
  const today = chileDay();
  const year = lastTwelveMonths(period.to < today ? period.to : today);
  const span = {
    companyId,
    from: year.from < period.from ? year.from : period.from,
    to: monthsFrom(monthOf(period.to)).to,
  };
  const [events, { all: exposure }, days, coverage, pending] = await Promise.all([
    accidentsIn(call, span),
    exposuresOf(call, companyId),
    auditDays(call, span),
    trainingCoverage(call, companyId),
    openWork(call, companyId),
  ]);
  const injuries = events.filter(({ kind }) => kind === 'work');
  const { mean, ...auditCounts } = compliance(days, period);
  return {
    ...period,
    ...ratesFor(period, injuries, exposure, today),
    ...auditCounts,
    ...coverage,
    ...pending,
    commutingAccidents: events.filter(({ kind, day }) => kind === 'commuting' && isWithin(day, period)).length,
    auditCompliancePct: mean ?? 0,
    trainingCompletionPct: percentOf(coverage.trainedWorkers, coverage.activeWorkers),
    preventionTrainingPct: percentOf(coverage.qualifiedWorkers, coverage.activeWorkers),
    trend: monthsIn(year).map((month) => ({
      month,
      ...pick(ratesFor(monthsFrom(month), injuries, exposure, today), [
        'accidents',
        'accidentRate',
        'frequencyRate',
        'severityRate',
      ]),
      auditCompliancePct: compliance(days, monthsFrom(month)).mean,
    })),
  };
}
