import { accidentWording } from '../accidents/report';
import { alertWording } from '../alerts';
import { archiveWording } from '../archives';
import { auditWording } from '../audits/wording';
import { committeeWording, meetingWording } from '../committees';
import { companyWording, siteWording } from '../companies';
import { documentWording } from '../documents';
import { findingWording } from '../findings';
import { exposureLabels } from '../indicators/hours';
import { matrixWording } from '../iper/matrix';
import { iperRowWording } from '../iper/row';
import { scheduleWording } from '../schedules';
import { briefingLabels } from '../signables/riskNotice';
import { trainingWording } from '../signables/training';
import { userWording } from '../team';
import { counted } from '../text';
import { workerWording } from '../workers';
import type { EntryDescription, FieldWording, NameLookup, TimelineData, TimelineEntry, TimelineWording } from './entry';

const wordings = {
  organization: { noun: 'la organización', fields: { name: 'Nombre' } },
  user: userWording,
  invite: { noun: 'la invitación', fields: {} },
  import: { noun: 'la importación', fields: {} },
  iper_matrix: matrixWording,
  iper_row: iperRowWording,
  worker: workerWording,
  training_session: trainingWording,
  ppe_item: { noun: 'el elemento', fields: { name: 'Nombre' } },
  ppe_delivery: { noun: 'la entrega', fields: {} },
  committee: committeeWording,
  meeting: meetingWording,
  minutes: { noun: 'el acta', fields: {} },
  document: documentWording,
  company: companyWording,
  site: siteWording,
  checklist_template: { noun: 'la lista de verificación', fields: { name: 'Nombre' } },
  audit: auditWording,
  finding: findingWording,
  alert: alertWording,
  risk_notice: { noun: 'la información de riesgos', fields: briefingLabels },
  document_receipt: { noun: 'la recepción', fields: {} },
  work_programme: { noun: 'el programa', fields: { approverName: 'Representante legal', evaluation: 'Evaluación' } },
  inspection_folder: archiveWording('la carpeta'),
  data_export: archiveWording('la exportación'),
  hours_worked: { noun: 'las horas del mes', fields: exposureLabels },
  accident: accidentWording,
  witness_statement: { noun: 'la declaración', fields: { name: 'Nombre' } },
  inspection_schedule: scheduleWording,
} satisfies Record<string, TimelineWording>;

export type EntityType = keyof typeof wordings;

const sharedSentences: Record<string, (noun: string, data: TimelineData) => string> = {
  created: (noun) => `creó ${noun}`,
  deleted: (noun) => `eliminó ${noun}`,
  archived: (noun) => `archivó ${noun}`,
  unarchived: (noun) => `desarchivó ${noun}`,
  commented: (_noun, { photos }) =>
    photos ? `comentó y adjuntó ${counted(Number(photos), 'foto')}` : 'agregó un comentario',
  attached: (_noun, { photos }) => `adjuntó ${counted(Number(photos), 'foto')}`,
  signed: (noun) => `firmó ${noun}`,
  signature_taken: (_noun, { signerName }) => `tomó en su equipo la firma de ${String(signerName)}`,
  link_sent: (_noun, { signerName, own }) =>
    own ? 'abrió su enlace de firma' : `pidió por enlace la firma de ${String(signerName)}`,
  declined: (_noun, { reason }) => `no quiso firmar: ${String(reason)}`,
  evaluated: (noun) => `evaluó ${noun}`,
  moved: (noun) => `movió ${noun}`,
  sent: (noun) => `envió a firma ${noun}`,
  recalled: (noun) => `devolvió ${noun} a borrador, y anuló sus enlaces y firmas`,
  sealed: (_noun, data) => `selló el PDF con el folio ${String(data.folio)}`,
  versioned: (_noun, data) => `creó la versión ${String(data.version)}`,
};

export function describeChanges(
  { fields }: TimelineWording,
  { before, after }: TimelineData,
  nameOf: NameLookup,
): string[] {
  if (!before || !after) return [];
  return Object.entries(fields)
    .filter(([name]) => name in after && after[name] !== before[name])
    .map(([name, wording]) => {
      const { label, show }: FieldWording = typeof wording === 'string' ? { label: wording, show: String } : wording;
      const shown = (value: unknown): string => ((value ?? '') === '' ? 'sin dato' : show(String(value), nameOf));
      return `${label}: ${shown(after[name])} (antes: ${shown(before[name])})`;
    });
}

/** An entry as a sentence with its details, for people. */
export function describeEntry(entry: TimelineEntry, nameOf: NameLookup): Required<EntryDescription> {
  const wording: TimelineWording = wordings[entry.entityType as EntityType];
  const own = wording.actions?.[entry.action]?.(entry.data, nameOf);
  const sentence =
    own?.sentence ?? sharedSentences[entry.action]?.(wording.noun, entry.data) ?? `modificó ${wording.noun}`;
  return {
    sentence: `${entry.actorName ?? 'Treile'} ${sentence}`,
    details: own?.details ?? describeChanges(wording, entry.data, nameOf),
  };
}
