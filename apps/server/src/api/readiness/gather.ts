import {
  chileDay,
  documentInForce,
  judgeItem,
  lastTwelveMonths,
  monthsIn,
  sumOf,
  type CompanyRecords,
  type Readiness,
  type Workplace,
} from '@treile/domain';
import { Op } from 'sequelize';
import { Accidents, Committees, Companies, Sites, WorkProgrammes, type SiteRow } from '../../database/models';
import type { Scope } from '../../services/context';
import { withinDays } from '../../services/listPage';
import { findAllOwned, findOwned, pick } from '../../services/records';
import { sql } from '../../services/sql';
import { decree44 } from '../checklist-templates/built-in/decree44';
import { presentCommittees } from '../committees/queries';
import { exposuresOf } from '../dashboard/inputs';
import { trainingCoverage } from '../dashboard/training';
import { handoutsOf } from '../documents/receipts';
import { publishedMatrices } from '../iper-matrices/published';
import { noticeCoverage, type JudgedCohort } from '../risk-notices/coverage';

type Tallies = Pick<CompanyRecords, 'ppe' | 'oriented' | 'lastDrill' | 'audit'> & {
  receipts: Record<string, number> | null;
};

const TALLIES = `WITH holder AS (
    SELECT worker_id, bool_or(NOT signed) AS unsigned, bool_or(due_on < $today) AS overdue, bool_or(NOT certified) AS uncertified
    FROM ppe_in_use WHERE company_id = ANY($companyIds) GROUP BY worker_id
  ), taught AS (
    SELECT worker_id, sum(hours) >= 1 AS trained, worker_id IN (
      SELECT (jsonb_array_elements(results) ->> 'workerId')::uuid FROM training_sessions
      WHERE company_id = ANY($companyIds) AND kind = 'ppe' AND superseded_at IS NULL) AS tested
    FROM attendance WHERE company_id = ANY($companyIds) AND kind = 'ppe' AND signed AND date <= $today GROUP BY worker_id
  )
  SELECT
    (SELECT json_build_object('equipped', count(*), ${['unsigned', 'overdue', 'uncertified', 'trained', 'tested'].map((name) => `'${name}', count(*) FILTER (WHERE ${name})`).join()})
      FROM holder LEFT JOIN taught USING (worker_id)
      WHERE worker_id NOT IN (SELECT id FROM workers WHERE company_id = ANY($companyIds) AND NOT active)) AS ppe,
    ARRAY(SELECT worker_id FROM attendance WHERE company_id = ANY($companyIds) AND kind = 'committee_course' AND signed) AS oriented,
    (SELECT json_build_object('id', id, 'date', date) FROM training_sessions WHERE company_id = ANY($companyIds) AND kind = 'drill'
      AND state = 'signed' AND superseded_at IS NULL AND date <= $today ORDER BY date DESC LIMIT 1) AS "lastDrill",
    (SELECT json_build_object('id', id, 'day', period_day, 'results', (SELECT json_object_agg(item_id, result) FROM audit_answers WHERE audit_id = id))
      FROM audits WHERE company_id = ANY($companyIds) AND type = 'ds44' AND state = 'signed' AND superseded_at IS NULL
      ORDER BY period_day DESC, signed_at DESC LIMIT 1) AS audit,
    (SELECT json_object_agg(document_id || '/' || document_version, count) FROM (
      SELECT document_id, document_version, count(DISTINCT worker_id) FROM document_receipts JOIN workers ON workers.id = worker_id
      WHERE document_receipts.company_id = ANY($companyIds) AND state = 'signed' AND active GROUP BY 1, 2) AS signed) AS receipts`;

/** Workers with no site count in the company's only site, or else as a workplace of their own. */
function workplaces(sites: SiteRow[], cohorts: JudgedCohort[]): Workplace[] {
  const fallback = sites.length === 1 ? (sites[0]?.id ?? null) : null;
  return [...sites, { id: null, name: 'Personas sin centro de trabajo' }].map(({ id, name }) => ({
    id,
    name,
    headcount: sumOf(cohorts, ({ siteId, count }) => ((siteId ?? fallback) === id ? count : 0)),
  }));
}

export async function gatherRecords(scope: Scope, companyId: string): Promise<CompanyRecords> {
  const today = chileDay();
  const year = lastTwelveMonths(today);
  const where = { companyId };
  const { workerCount } = await findOwned(scope, Companies, companyId);
  const published = publishedMatrices(scope, companyId);
  const [[tallies], cohorts, training, matrices, sites, programmes, documents, committees, accidents, exposure] =
    await Promise.all([
      sql<Tallies>(scope, TALLIES, { companyIds: [companyId], today }),
      noticeCoverage(scope, companyId, published),
      trainingCoverage(scope, companyId),
      published,
      findAllOwned(scope, Sites, { where }),
      findAllOwned(scope, WorkProgrammes, { where, order: [['createdAt', 'DESC']] }),
      handoutsOf(scope, companyId),
      findAllOwned(scope, Committees, {
        where: { companyId, archivedAt: null },
        order: [['constitutedOn', 'DESC']],
      }).then((rows) => presentCommittees(scope, rows)),
      findAllOwned(scope, Accidents, {
        where: { companyId, kind: { [Op.ne]: 'commuting' }, [Op.and]: withinDays('chile_day(occurred_at)', year) },
        attributes: ['id', 'kind', 'occurredAt', 'state', 'version'],
        order: [['occurredAt', 'DESC']],
      }),
      exposuresOf(scope, companyId),
    ]);
  const { receipts, ...counts } = tallies as Tallies;
  const regulation = documentInForce(documents, 'internal_regulation');
  const peopleWho = (are: (cohort: JudgedCohort) => boolean): number =>
    sumOf(cohorts.filter(are), ({ count }) => count);
  const pastMonths = monthsIn(year).slice(0, -1);
  return {
    ...{ today, matrices, programmes, documents, committees },
    ...counts,
    headcount: Math.max(workerCount, training.activeWorkers),
    sites: workplaces(sites, cohorts),
    people: {
      active: training.activeWorkers,
      qualified: training.qualifiedWorkers,
      uninformed: peopleWho(({ standing }) => standing === 'missing'),
      outdated: peopleWho(({ standing }) => standing === 'outdated'),
      thinlyInformed: peopleWho(({ complete }) => complete === false),
      withRegulation: receipts?.[`${regulation?.id}/${regulation?.version}`] ?? 0,
    },
    uncoveredPositions: [
      ...new Set(cohorts.filter(({ named }) => !named).map(({ position }) => position || 'sin cargo')),
    ].sort(),
    accidents: accidents.map((row) => ({
      ...pick(row, ['id', 'kind', 'occurredAt']),
      investigated: row.state === 'closed' || row.version > 1,
    })),
    monthsLacking: {
      headcount: pastMonths.filter((month) => exposure.all(month).hours === null || !exposure.all(month).workers),
      split: pastMonths.filter((month) =>
        [exposure.female(month), exposure.male(month)].flatMap(Object.values).includes(null),
      ),
    },
  };
}

export async function readinessOf(scope: Scope, companyId: string): Promise<Readiness> {
  const records = await gatherRecords(scope, companyId);
  const items = decree44.items.map(({ section, text, reference }, index) => ({
    item: index + 1,
    section,
    text,
    reference,
    ...judgeItem(index + 1, records),
  }));
  return { id: companyId, companyId, headcount: records.headcount, items };
}
