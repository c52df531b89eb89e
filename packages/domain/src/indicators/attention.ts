import { describeClock } from '../accidents/accident';
import { chileDay, describeDeadline, type Day, type Instant } from '../dates';

/** In the order in which they are shown. `list` is the screen that has all of a kind. */
export const attentionKinds = {
  alert: { label: 'Alerta sin atender', heading: 'Alertas sin atender', list: '/alerts?state=open' },
  claim: { label: 'Sin folio', heading: 'Accidentes por informar', list: '/accidents' },
  finding: { label: 'Hallazgo', heading: 'Hallazgos vencidos', list: '/findings?state=overdue' },
  inspection: { label: 'Inspección', heading: 'Inspecciones programadas', list: '/inspection-schedules' },
  programme: { label: 'Falta su programa aprobado', heading: 'Matrices sin programa', list: '/work-programmes' },
  evaluation: { label: 'Evaluación del programa', heading: 'Programas por evaluar', list: '/work-programmes' },
  committee: { label: 'Vigencia del comité', heading: 'Comités por registrar o renovar', list: '/committees' },
  matrix: { label: 'Revisión de la matriz', heading: 'Matrices por revisar', list: '/iper-matrices' },
  document: { label: 'Revisión del documento', heading: 'Documentos por revisar', list: '/documents' },
  signature: { label: 'Faltan firmas', heading: 'Registros por firmar', list: '/signature-requests' },
  ppe: { label: 'Reposición de EPP', heading: 'EPP por reponer', list: '/ppe-replacements' },
} as const;
export type AttentionKind = keyof typeof attentionKinds;

export interface AttentionLine {
  kind: AttentionKind;
  title: string;
  /** What is pending, where the kind's own label does not say it. */
  label: string | null;
  /** The record's screen. */
  path: string;
  dueOn: Day | null;
  /** For a deadline counted in hours. */
  dueAt: Instant | null;
}

export interface AttentionGroup {
  kind: AttentionKind;
  count: number;
  /** The most urgent few. */
  lines: AttentionLine[];
}

export function describeDue({ dueOn, dueAt }: AttentionLine, now: Instant): { text: string; late: boolean } {
  if (dueAt) return { text: describeClock(dueAt, now), late: Date.parse(dueAt) < Date.parse(now) };
  return { text: dueOn ? describeDeadline(dueOn, chileDay(now)) : '', late: dueOn !== null && dueOn < chileDay(now) };
}
