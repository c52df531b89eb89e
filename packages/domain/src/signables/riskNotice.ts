import { array, object, type InferType } from 'yup';
import { listQuerySchema } from '../api';
import { formatDay, type Day } from '../dates';
import { field } from '../fields';
import type { Post } from '../iper/published';
import { RISK_TEXT_LENGTH } from '../iper/row';
import { limits } from '../limits';
import type { OwnFields, SignableRecord, SignableRules } from './record';

export const briefingLabels = {
  workplace: 'Lugar de trabajo',
  procedures: 'Procedimientos de trabajo seguro',
  substances: 'Productos y sustancias',
  emergencies: 'Emergencias',
} as const;
export type Briefing = Record<keyof typeof briefingLabels, string>;
export const BRIEFING_PARTS = Object.keys(briefingLabels) as (keyof Briefing)[];

const riskText = field.text(RISK_TEXT_LENGTH);
export const toldRiskSchema = object({
  task: riskText.default(''),
  hazard: riskText.required('Falta el peligro.'),
  risk: riskText.required('Falta el riesgo.'),
  controls: riskText.default(''),
});
export type ToldRisk = InferType<typeof toldRiskSchema>;

export interface RiskNotice extends SignableRecord, Briefing, Post {
  workerId: string;
  risks: ToldRisk[];
  /** What the published rows said when it was drafted, and those of them that were picked by hand. */
  basis: string;
  pickedIds: string[];
  issuedOn: Day;
}

export const WHICH_RISKS = 'La matriz publicada no tiene filas para este cargo. Indique qué riesgos le corresponden.';

const prose = field.text(limits.noteLength);
export const briefingSchema = object({ workplace: prose, procedures: prose, substances: prose, emergencies: prose });
export const riskNoticeEditSchema = briefingSchema.shape({
  risks: array(toldRiskSchema.required()).min(1, 'Debe quedar al menos un riesgo.').max(1000),
});
export const riskNoticeCreateSchema = riskNoticeEditSchema.shape({
  id: field.id(),
  workerId: field.id().required(),
  position: field.text(),
  siteId: field.id().nullable(),
  basis: field.text(),
  pickedIds: array(field.text(36).required()).max(1000),
  issuedOn: field.day(),
});
export type RiskNoticeEdit = InferType<typeof riskNoticeEditSchema>;

export const noticeStandingLabels = {
  missing: 'Sin informar',
  outdated: 'Desactualizada',
  pending: 'Por firmar',
  current: 'Al día',
} as const;
export type NoticeStanding = keyof typeof noticeStandingLabels;

export interface InformedWorker extends Post {
  id: string;
  name: string;
  standing: NoticeStanding;
  noticeId: string | null;
}

export const informedQuerySchema = listQuerySchema.shape({
  companyId: field.id().required(),
  standing: field.choice(noticeStandingLabels),
});
export type InformedQuery = InferType<typeof informedQuerySchema>;

export const riskNoticeRules: SignableRules<
  OwnFields<RiskNotice>,
  Omit<OwnFields<RiskNotice>, 'basis' | 'pickedIds'>
> = {
  title: 'Información de riesgos laborales',
  collection: 'risk-notices',
  read: 'workers.read',
  edit: 'workers.edit',
  label: ({ position }) => `Riesgos ${position ? `de ${position}` : 'del puesto'}`,
  facts: ({ workerId, position, siteId, issuedOn, risks, workplace, procedures, substances, emergencies }) => ({
    ...{ workerId, position, siteId, issuedOn, risks },
    ...{ workplace, procedures, substances, emergencies },
  }),
  statement: (facts, nameOf) => ({
    title: 'Información de riesgos laborales',
    facts: {
      Persona: nameOf(facts.workerId),
      Cargo: facts.position,
      'Centro de trabajo': facts.siteId && nameOf(facts.siteId),
      Fecha: formatDay(facts.issuedOn),
      Norma: 'DS 44, art. 15',
    },
    sections: [
      {
        heading: 'Riesgos y medidas',
        table: [
          ['Riesgo', 'Peligro', 'Tarea', 'Medidas'],
          ...facts.risks.map(({ risk, hazard, task, controls }) => [risk, hazard, task, controls]),
        ],
      },
      ...BRIEFING_PARTS.map((part) => facts[part] !== '' && { heading: briefingLabels[part], text: facts[part] }),
    ],
    declaration: 'Declaro que se me informaron estos riesgos y las medidas para prevenirlos.',
  }),
};
