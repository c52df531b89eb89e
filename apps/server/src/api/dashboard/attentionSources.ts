import {
  CLAIM_HOURS,
  DUE_SOON_DAYS,
  IMMEDIATE_STEPS,
  NOTICE_DAYS,
  PROGRAMME_DAYS,
  REGISTRATION_WORKING_DAYS,
  signableRules,
  type AttentionKind,
} from '@treile/domain';
import type { Call } from '../../services/context';
import { alertIsVisible } from '../alerts/queries';
import { LAST_PUBLISHED } from '../iper-matrices/published';
import { REPLACEMENTS_DUE } from '../ppe/replacements';

/** Working days are taken as Monday to Friday, so holidays can only make the real deadline later. */
const REGISTRATION_CALENDAR_DAYS = (REGISTRATION_WORKING_DAYS / 5) * 7;

const NOTICE_HORIZON = `$today::date + ${NOTICE_DAYS}`;

const SIGNED_RECORD_PATH = `CASE target_type ${Object.entries(signableRules)
  .map(([kind, { collection }]) => `WHEN '${kind}' THEN '/${collection}/'`)
  .join(' ')} END || target_id`;

/** Each gives a company, a title, the record's screen, and a deadline as a day or as a moment. */
function getKindQueries(call: Call): Record<AttentionKind, string> {
  return {
    alert: `SELECT company_id, CASE kind WHEN 'medical' THEN 'Alerta médica' ELSE title END, '/alerts/' || id, NULL, NULL
      FROM alerts WHERE state = 'open' AND ${alertIsVisible(call)}`,
    claim: `SELECT accidents.company_id, CASE kind WHEN 'disease' THEN 'DIEP de ' ELSE 'DIAT de ' END || name, '/accidents/' || accidents.id,
        NULL, coalesce(learned_at, occurred_at) + interval '${CLAIM_HOURS} hours'
      FROM accidents JOIN workers ON workers.id = worker_id WHERE kind <> 'incident' AND diat_folio = '' AND archived_at IS NULL`,
    finding: `SELECT company_id, description, '/findings/' || id, due_date, NULL
      FROM findings WHERE progress <> 'closed' AND withdrawn_at IS NULL AND due_date < $today::date`,
    inspection: `SELECT sites.company_id, concat_ws(' · ', nullif(subject, ''), name), '/inspection-schedules', due_on, NULL
      FROM inspection_schedules JOIN sites ON sites.id = site_id
      WHERE inspection_schedules.archived_at IS NULL AND due_on <= $today::date + ${DUE_SOON_DAYS}`,
    programme: `SELECT matrix.company_id, matrix.name, '/work-programmes', chile_day(published_at) + ${PROGRAMME_DAYS}, NULL
      FROM ${LAST_PUBLISHED} AND NOT EXISTS (SELECT FROM work_programmes WHERE matrix_version_id = last.id AND state = 'signed')`,
    evaluation: `SELECT company_id, matrix_name, '/work-programmes/' || id, due, NULL
      FROM work_programmes, LATERAL (SELECT (coalesce(evaluated_on, chile_day(signed_at)) + interval '1 year')::date AS due) AS yearly
      WHERE superseded_at IS NULL AND due <= ${NOTICE_HORIZON} AND matrix_version_id IN (SELECT last.id FROM ${LAST_PUBLISHED})`,
    committee: `SELECT company_id, name, '/committees/' || id, valid_until, NULL FROM committees
      WHERE archived_at IS NULL AND valid_until <= ${NOTICE_HORIZON} AND NOT EXISTS (SELECT FROM committees AS next
        WHERE (next.company_id, next.site_id) IS NOT DISTINCT FROM (committees.company_id, committees.site_id)
          AND next.archived_at IS NULL AND next.constituted_on >= committees.valid_until - ${NOTICE_DAYS})`,
    matrix: `SELECT company_id, name, '/iper-matrices/' || id, review_on, NULL FROM iper_matrices WHERE archived_at IS NULL AND review_on <= ${NOTICE_HORIZON}`,
    document: `SELECT companies.id, title, '/documents/' || documents.id, review_on, NULL
      FROM documents JOIN companies ON companies.org_id = documents.org_id AND companies.id = coalesce(company_id, companies.id)
      WHERE archived_at IS NULL AND review_on <= ${NOTICE_HORIZON}`,
    // The receipts of one document, which may be thousands, are one line.
    signature: `SELECT company_id, CASE count(*) WHEN 1 THEN min(signer_name) || ': ' ELSE '' END || label,
        CASE count(DISTINCT target_id) WHEN 1 THEN min(${SIGNED_RECORD_PATH}) ELSE '/signature-requests' END, NULL, NULL
      FROM signature_requests WHERE state <> 'signed' AND state <> 'declined'
      GROUP BY company_id, label, CASE WHEN target_type <> 'document_receipt' THEN target_id END`,
    ppe: `SELECT "companyId", "workerName" || ': ' || name, '/workers/' || "workerId", "dueOn", NULL FROM (${REPLACEMENTS_DUE}) AS due`,
  };
}

interface AttentionSource {
  kind: AttentionKind;
  label?: string;
  query: string;
}

/** Further queries of the same shape, listed under one of the kinds with a label of their own. */
const labelledSources: AttentionSource[] = [
  {
    kind: 'claim',
    label: 'Falta suspender o avisar a la autoridad',
    query: `SELECT accidents.company_id, 'Accidente de ' || name, '/accidents/' || accidents.id, NULL, occurred_at
      FROM accidents JOIN workers ON workers.id = worker_id
      WHERE kind = 'work' AND (fatal OR criteria <> '[]') AND archived_at IS NULL
        AND (${IMMEDIATE_STEPS.map((step) => `steps ->> '${step}' IS NULL`).join(' OR ')})`,
  },
  {
    kind: 'committee',
    label: 'Registro en la Dirección del Trabajo',
    query: `SELECT company_id, name, '/committees/' || id, coalesce(elected_on, constituted_on) + ${REGISTRATION_CALENDAR_DAYS}, NULL
      FROM committees WHERE archived_at IS NULL AND registered_on IS NULL AND valid_until > ${NOTICE_HORIZON}`,
  },
  {
    kind: 'signature',
    label: 'Información de riesgos',
    query: `SELECT company_id, count(*) || CASE count(*) WHEN 1 THEN ' persona' ELSE ' personas' END || ' sin informar de sus riesgos',
        '/risk-notices?standing=missing', NULL, NULL
      FROM workers WHERE active AND NOT EXISTS (SELECT FROM risk_notices WHERE worker_id = workers.id)
        AND company_id IN (SELECT matrix.company_id FROM ${LAST_PUBLISHED})
      GROUP BY company_id`,
  },
  {
    kind: 'signature',
    label: 'No quiso firmar',
    query: `SELECT company_id, signer_name || ': ' || label, ${SIGNED_RECORD_PATH}, NULL, NULL FROM signature_requests WHERE state = 'declined'`,
  },
];

export function listAttentionSources(call: Call): AttentionSource[] {
  const kindSources = Object.entries(getKindQueries(call)).map(([kind, query]) => ({
    kind: kind as AttentionKind,
    query,
  }));
  return [...kindSources, ...labelledSources];
}
