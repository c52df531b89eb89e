import { resultLabels } from '../audits/audit';
import { addMonths, formatDay } from '../dates';
import { committeeRules, needsCommittee } from './committeeRules';
import { peopleRules } from './peopleRules';
import { planningRules } from './planningRules';
import { recordRules } from './recordRules';
import { verdicts, type CompanyRecords, type RecordLink, type Rule, type Verdict } from './verdict';

const range = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** The items that do not apply to every company. */
const duties: { items: number[]; applies: (records: CompanyRecords) => boolean }[] = [
  { items: [7], applies: ({ headcount }) => headcount <= 25 },
  { items: range(30, 38), applies: ({ sites }) => sites.some(needsCommittee) },
  {
    items: [39, 40],
    applies: ({ sites }) => sites.some(({ headcount }) => headcount >= 10 && headcount <= 25),
  },
  { items: range(41, 46), applies: ({ headcount }) => headcount > 100 },
  { items: [47, 48], applies: ({ headcount }) => headcount <= 100 },
];

const fixes = {
  matrix: { title: 'Ir a las matrices', path: '/iper-matrices' },
  programme: { title: 'Ir al programa', path: '/work-programmes' },
  ppe: { title: 'Ir a EPP', path: '/ppe-deliveries' },
  catalogue: { title: 'Ir al catálogo de EPP', path: '/ppe-items' },
  training: { title: 'Ir a capacitaciones', path: '/training-sessions' },
  gaps: { title: 'Ver a quiénes les falta', path: '/training-gaps' },
  notices: { title: 'Informar los riesgos', path: '/risk-notices' },
  documents: { title: 'Ir a los documentos', path: '/documents' },
  committee: { title: 'Ir a los comités', path: '/committees' },
  hours: { title: 'Ingresar horas y dotación', path: '/hours-worked' },
  accidents: { title: 'Ir a los accidentes', path: '/accidents' },
  audit: { title: 'Ir a las auditorías DS 44', path: '/audits?type=ds44' },
};

/** The items of the inspectors' form that records can answer, and where each is fixed. */
export const readinessRules: Record<number, [Rule, RecordLink]> = {
  2: [planningRules.positionsCovered, fixes.matrix],
  3: [planningRules.familiesCovered, fixes.matrix],
  5: [planningRules.rowsComplete, fixes.matrix],
  6: [planningRules.matrixReviewed, fixes.matrix],
  8: [planningRules.programmeOnTime, fixes.programme],
  9: [planningRules.programmeApproved, fixes.programme],
  10: [planningRules.programmeComplete, fixes.programme],
  13: [planningRules.collectiveFirst, fixes.matrix],
  14: [peopleRules.ppeGiven, fixes.ppe],
  16: [peopleRules.ppeCertified, fixes.catalogue],
  18: [peopleRules.ppeTraining, fixes.training],
  19: [peopleRules.ppeResults, fixes.training],
  20: [planningRules.programmeEvaluated, fixes.programme],
  21: [peopleRules.risksTold, fixes.notices],
  22: [peopleRules.noticesComplete, fixes.notices],
  23: [peopleRules.eightHours, fixes.gaps],
  27: [recordRules.emergencyPlan, fixes.documents],
  28: [peopleRules.yearlyDrill, fixes.training],
  30: [committeeRules.constituted, fixes.committee],
  31: [committeeRules.oriented, fixes.training],
  32: [committeeRules.registered, fixes.committee],
  34: [committeeRules.meetsMonthly, fixes.committee],
  35: [committeeRules.minutesKept, fixes.committee],
  46: [recordRules.ratesBySex, fixes.hours],
  47: [recordRules.yearlyRate, fixes.hours],
  49: [recordRules.regulationHandedOut, fixes.documents],
  51: [recordRules.regulationReviewed, fixes.documents],
  53: [recordRules.riskMap, fixes.documents],
  59: [recordRules.investigated, fixes.accidents],
};

export const formItemId = (item: number): string => `fuf-${item}`;

function auditAnswer(item: number, { audit, today }: CompanyRecords): Verdict {
  const result = audit?.results[formItemId(item)];
  if (!audit || !result) return verdicts.onSite('Los registros no lo muestran. Se responde en una auditoría DS 44.');
  const stale = addMonths(audit.day, 12) < today;
  const answered = {
    complies: stale ? verdicts.expired : verdicts.evidenced,
    fails: verdicts.missing,
    na: stale ? verdicts.onSite : verdicts.exempt,
  }[result];
  return answered(`«${resultLabels[result]}» en la auditoría del ${formatDay(audit.day)}.`, {
    title: 'Auditoría DS 44',
    path: `/audits/${audit.id}`,
  });
}

export function judgeItem(item: number, records: CompanyRecords): Verdict & { fix: RecordLink } {
  const duty = duties.find(({ items }) => items.includes(item));
  const [rule, fix = fixes.audit] = readinessRules[item] ?? [];
  const found =
    duty && !duty.applies(records) ? verdicts.exempt('No corresponde a la dotación de esta empresa.') : rule?.(records);
  return found ? { ...found, fix } : { ...auditAnswer(item, records), fix: fixes.audit };
}
