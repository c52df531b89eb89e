import {
  addDays,
  chileDay,
  type AnswerEdit,
  type AuditType,
  type ChecklistTemplate,
  type Page,
  type Severity,
} from '@treile/domain';
import { makeSignature } from '../../test/support/photos';
import { answerAudit, createAudit, createSchedule, failing, findingsIn, SIGNER_RUT } from '../../test/support/records';
import { daysAgo, type Sample } from './company';
import { drawPhoto, type Scene } from './pictures';

interface Visit {
  type: AuditType;
  site: 'plant' | 'warehouse';
  subject: string;
  days: number;
  /** By item number. `dueIn` counts days from today. */
  failures?: Record<number, { note: string; severity: Severity; dueIn: number; scene?: Scene }>;
  notApplicable?: number[];
  /** Leaves the audit unsigned, with this many answers. */
  answered?: number;
}

const visits: Visit[] = [
  { type: '5s', site: 'warehouse', subject: 'Pañol de herramientas', days: 75 },
  {
    type: 'ds44',
    site: 'plant',
    subject: 'Gestión preventiva',
    days: 34,
    notApplicable: [7, 29, 39, 40, 41, 42, 43, 44, 45, 46, 57],
    failures: {
      19: { note: 'Hay listas de asistencia, pero faltan las evaluaciones.', severity: 'low', dueIn: 26 },
      28: { note: 'El último simulacro se hizo hace 16 meses.', severity: 'medium', dueIn: -4 },
      53: { note: 'Falta el mapa de riesgos en la nave de soldadura.', severity: 'low', dueIn: 11 },
    },
  },
  {
    type: 'general',
    site: 'warehouse',
    subject: 'Patio de despacho',
    days: 12,
    notApplicable: [15],
    failures: {
      1: { note: 'Aceite derramado junto al tambor del andén 2.', severity: 'medium', dueIn: 3, scene: 'spill' },
      20: {
        note: 'Cajas apiladas frente al extintor del acceso norte.',
        severity: 'high',
        dueIn: -2,
        scene: 'extinguisher',
      },
    },
  },
  {
    type: 'machinery',
    site: 'plant',
    subject: 'Compresor 2',
    days: 3,
    notApplicable: [21, 22, 23, 24],
    failures: {
      7: {
        note: 'La correa quedó sin su protección después de la mantención. El equipo se dejó bloqueado.',
        severity: 'high',
        dueIn: 1,
        scene: 'belt',
      },
    },
  },
  { type: 'ocs', site: 'plant', subject: 'Fermín Ficticio, esmerilado', days: 2, answered: 0 },
  {
    type: '5s',
    site: 'plant',
    subject: 'Taller de mantención',
    days: 1,
    answered: 13,
    failures: {
      10: { note: 'Mancha de aceite en la zona de lubricantes.', severity: 'low', dueIn: 14, scene: 'spill' },
    },
  },
];

async function loadVisit(sample: Sample, templateId: string | undefined, visit: Visit): Promise<void> {
  const { specialist, company } = sample;
  const { subject, days, failures, notApplicable, answered } = visit;
  const audit = await createAudit(specialist.at(daysAgo(days)), {
    company: { ...company, site: sample[visit.site] },
    templateId,
    subject,
    startedAt: daysAgo(days),
  });
  const answers = audit.items.slice(0, answered).map(async ({ id }, index): Promise<AnswerEdit> => {
    const failure = failures?.[index + 1];
    if (!failure) return { itemId: id, result: notApplicable?.includes(index + 1) ? 'na' : 'complies' };
    const { note, severity, dueIn, scene } = failure;
    const photoKeys = scene ? [await specialist.upload(await drawPhoto(scene))] : [];
    return { ...failing(audit, id, { severity, dueDate: addDays(chileDay(), dueIn) }), note, photoKeys };
  });
  const { content } = await answerAudit(specialist.at(daysAgo(days, 45)), audit, await Promise.all(answers));
  if (answered !== undefined) return;
  const signatureKey = await specialist.upload(await makeSignature(days), { name: 'firma.png' });
  await specialist.at(daysAgo(days, 52)).post(`/audits/${audit.id}/sign`, { signatureKey, rut: SIGNER_RUT, content });
}

const ROUND_NOTES: [itemNumber: number, note: string][] = [
  [2, 'Pasillo obstruido con despuntes.'],
  [14, 'Tablero eléctrico sin tapa.'],
  [17, 'Falta la señal de salida.'],
  [13, 'Luminaria quemada sobre el banco.'],
];

/** A round each month, with fewer failures as the year goes on. */
const rounds = Array.from({ length: 10 }, (_, index): Visit => {
  const days = 335 - index * 30;
  const notes = ROUND_NOTES.slice(0, 4 - Math.floor(index / 3) - (index % 2));
  const failures = Object.fromEntries(
    notes.map(([itemNumber, note]) => [itemNumber, { note, severity: 'medium' as const, dueIn: 14 - days }]),
  );
  return { type: 'general', site: 'plant', subject: 'Ronda mensual', days, failures };
});

export async function loadAudits(sample: Sample): Promise<void> {
  const { items } = await sample.specialist.get<Page<ChecklistTemplate>>('/checklist-templates');
  const { specialist, company, large } = sample;
  const templateOf = (wanted: AuditType): string | undefined => items.find(({ type }) => type === wanted)?.id;
  for (const round of rounds.filter((_, index) => large || index % 2))
    await loadVisit(sample, templateOf(round.type), round);
  for (const { id, dueDate } of await findingsIn(specialist, { companyId: company.id }))
    await specialist
      .at(`${addDays(dueDate, -3)}T15:00Z`)
      .post(`/findings/${id}/close`, { note: 'Corregido y revisado en terreno.' });
  for (const visit of visits.slice(0, large ? undefined : 3)) await loadVisit(sample, templateOf(visit.type), visit);
  await createSchedule(specialist, company, {
    templateId: templateOf('general'),
    subject: 'Ronda mensual',
    frequency: 'monthly',
    startsOn: addDays(chileDay(), 2),
  });
}
