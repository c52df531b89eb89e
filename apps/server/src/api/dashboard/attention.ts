import {
  attentionKinds,
  chileDay,
  CLAIM_HOURS,
  DUE_SOON_DAYS,
  IMMEDIATE_STEPS,
  NOTICE_DAYS,
  PROGRAMME_DAYS,
  REGISTRATION_WORKING_DAYS,
  signableRules,
  type AttentionGroup,
  type AttentionKind,
  type AttentionLine,
} from '@treile/domain';
import { Companies } from '../../database/models';
import type { Call } from '../../services/context';
import { findAllOwned, groupBy } from '../../services/records';
import { sql } from '../../services/sql';
import { alertIsVisible } from '../alerts/queries';
import { LAST_PUBLISHED } from '../iper-matrices/published';
import { REPLACEMENTS_DUE } from '../ppe/replacements';

const LINES_PER_KIND = 10;
/** Working days are taken as Monday to Friday, so holidays can only make the real deadline later. */
const REGISTRATION_CALENDAR_DAYS = (REGISTRATION_WORKING_DAYS / 5) * 7;

const SIGNED_RECORD_PATH = `CASE target_type ${Object.entries(signableRules)
  .map(([kind, { collection }]) => `WHEN '${kind}' THEN '/${collection}/'`)
  .join(' ')} END || target_id`;

/** Each gives a company, a title, the record's screen, and a deadline as a day or as a moment. */
function sources(call: Call): Record<AttentionKind, string> {
  const soon = `$today::date + ${NOTICE_DAYS}`;
  return {
    urgentSteps: `SELECT accidents.company_id, 'Accidente de ' || name, '/accidents/' || accidents.id, NULL, NULL
      FROM accidents JOIN workers ON workers.id = worker_id
      WHERE kind = 'work' AND (fatal OR criteria <> '[]') AND archived_at IS NULL
        AND (${IMMEDIATE_STEPS.map((step) => `steps ->> '${step}' IS NULL`).join(' OR ')})`,
    alert: `SELECT company_id, CASE kind WHEN 'medical' THEN 'Alerta médica' ELSE title END, '/alerts/' || id, NULL, NULL
      FROM alerts WHERE state = 'open' AND ${alertIsVisible(call)}`,
    claim: `SELECT accidents.company_id, CASE kind WHEN 'disease' THEN 'DIEP de ' ELSE 'DIAT de ' END || name, '/accidents/' || accidents.id,
        NULL, coalesce(learned_at, occurred_at) + interval '${CLAIM_HOURS} hours'
      FROM accidents JOIN workers ON workers.id = worker_id WHERE kind <> 'incident' AND diat_folio = '' AND archived_at IS NULL`,
    finding: `SELECT company_id, description, '/findings/' || id, due_date, NULL
      FROM findings WHERE progress <> 'closed' AND withdrawn_at IS NULL AND due_date < $today::date`,
    inspection: `SELECT sites.company_id, concat_ws(' · ', nullif(subject, ''), name), '/inspection-schedules', due_on, NULL
      FROM inspection_schedules JOIN sites ON sites.id = site_id WHERE archived_at IS NULL AND due_on <= $today::date + ${DUE_SOON_DAYS}`,
    programme: `SELECT matrix.company_id, matrix.name, '/work-programmes', chile_day(published_at) + ${PROGRAMME_DAYS}, NULL
      FROM ${LAST_PUBLISHED} AND NOT EXISTS (SELECT FROM work_programmes WHERE matrix_version_id = last.id AND state = 'signed')`,
    evaluation: `SELECT company_id, matrix_name, '/work-programmes/' || id, due, NULL
      FROM work_programmes, LATERAL (SELECT (coalesce(evaluated_on, chile_day(signed_at)) + interval '1 year')::date AS due) AS yearly
      WHERE superseded_at IS NULL AND due <= ${soon} AND matrix_version_id IN (SELECT last.id FROM ${LAST_PUBLISHED})`,
    committee: `SELECT company_id, name, '/committees/' || id, valid_until, NULL FROM committees
      WHERE archived_at IS NULL AND valid_until <= ${soon} AND NOT EXISTS (SELECT FROM committees AS next
        WHERE (next.company_id, next.site_id) IS NOT DISTINCT FROM (committees.company_id, committees.site_id)
          AND next.archived_at IS NULL AND next.constituted_on >= committees.valid_until - ${NOTICE_DAYS})`,
    registration: `SELECT company_id, name, '/committees/' || id, coalesce(elected_on, constituted_on) + ${REGISTRATION_CALENDAR_DAYS}, NULL
      FROM committees WHERE archived_at IS NULL AND registered_on IS NULL AND valid_until > ${soon}`,
    uninformed: `SELECT company_id, count(*) || CASE count(*) WHEN 1 THEN ' persona' ELSE ' personas' END || ' sin informar de sus riesgos',
        '/risk-notices?standing=missing', NULL, NULL
      FROM workers WHERE active AND NOT EXISTS (SELECT FROM risk_notices WHERE worker_id = workers.id)
        AND company_id IN (SELECT matrix.company_id FROM ${LAST_PUBLISHED})
      GROUP BY company_id`,
    matrix: `SELECT company_id, name, '/iper-matrices/' || id, review_on, NULL FROM iper_matrices WHERE archived_at IS NULL AND review_on <= ${soon}`,
    document: `SELECT companies.id, title, '/documents/' || documents.id, review_on, NULL
      FROM documents JOIN companies ON companies.org_id = documents.org_id AND companies.id = coalesce(company_id, companies.id)
      WHERE archived_at IS NULL AND review_on <= ${soon}`,
    declined: `SELECT company_id, signer_name || ': ' || label, ${SIGNED_RECORD_PATH}, NULL, NULL FROM signature_requests WHERE state = 'declined'`,
    // The receipts of one document, which may be thousands, are one line.
    signature: `SELECT company_id, CASE count(*) WHEN 1 THEN min(signer_name) || ': ' ELSE '' END || label,
        CASE count(DISTINCT target_id) WHEN 1 THEN min(${SIGNED_RECORD_PATH}) ELSE '/signature-requests' END, NULL, NULL
      FROM signature_requests WHERE state <> 'signed' AND state <> 'declined'
      GROUP BY company_id, label, CASE WHEN target_type <> 'document_receipt' THEN target_id END`,
    ppe: `SELECT "companyId", "workerName" || ': ' || name, '/workers/' || "workerId", "dueOn", NULL FROM (${REPLACEMENTS_DUE}) AS due`,
  };
}

function everything(call: Call): string {
  return Object.entries(sources(call))
    .map(
      ([
        kind,
        source,
      ]) => `SELECT '${kind}' AS kind, company_id, title, path, due_on::date AS "dueOn", due_at::timestamptz AS "dueAt"
      FROM (${source}) AS line (company_id, title, path, due_on, due_at) WHERE company_id = ANY($companyIds)`,
    )
    .join(' UNION ALL ');
}

export async function attentionFor(call: Call, companyId: string): Promise<AttentionGroup[]> {
  const rows = await sql<AttentionLine & { count: number }>(
    call,
    `SELECT kind, left(title, 160) AS title, path, "dueOn", to_json("dueAt" AT TIME ZONE 'UTC') #>> '{}' || 'Z' AS "dueAt", count::int FROM (
       SELECT *, count(*) OVER (PARTITION BY kind), row_number() OVER (PARTITION BY kind ORDER BY "dueAt", "dueOn", path COLLATE "C")
       FROM (${everything(call)}) AS lines
     ) AS ranked WHERE row_number <= ${LINES_PER_KIND} ORDER BY array_position($kinds, kind), row_number`,
    { companyIds: [companyId], today: chileDay(), kinds: Object.keys(attentionKinds) },
  );
  return [...groupBy(rows, ({ kind }) => kind)].map(([kind, lines]) => ({
    kind,
    count: lines[0]?.count ?? 0,
    lines: lines.map(({ count: _count, ...line }) => line),
  }));
}

/** By company id. A company with nothing waiting is left out. */
export async function attentionCounts(call: Call): Promise<Record<string, number>> {
  const companyIds = (await findAllOwned(call, Companies, { attributes: ['id'] })).map(({ id }) => id);
  const rows = await sql<{ id: string; count: number }>(
    call,
    `SELECT company_id AS id, count(*)::int FROM (${everything(call)}) AS lines GROUP BY company_id`,
    { companyIds, today: chileDay() },
  );
  return Object.fromEntries(rows.map(({ id, count }) => [id, count]));
}
