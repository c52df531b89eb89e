import { boolean, object, type InferType } from 'yup';
import type { Instant } from '../dates';
import { field } from '../fields';
import { labelledField, type TimelineWording } from '../timeline/entry';
import { riskLevel, riskValue, scoresOf, type RiskLevel, type Scale } from './scoring';

export const familyLabels = {
  safety: 'Seguridad',
  hygiene: 'Higiene',
  musculoskeletal: 'Musculoesquelético',
  psychosocial: 'Psicosocial',
} as const;
/** In the order that DS 44 prefers them. */
export const controlKindLabels = {
  elimination: 'Eliminación',
  engineering: 'Ingeniería',
  administrative: 'Administrativo',
  ppe: 'EPP',
} as const;

export const riskFieldLabels = {
  process: 'Proceso',
  task: 'Tarea',
  jobPosition: 'Puesto de trabajo',
  hazard: 'Peligro',
  risk: 'Riesgo',
  probability: 'Probabilidad',
  consequence: 'Consecuencia',
  controls: 'Controles',
  routine: 'Rutinaria',
  family: 'Familia de riesgo',
  controlKind: 'Tipo de control',
  note: 'Género y personas sensibles',
} as const;
export type RiskField = keyof typeof riskFieldLabels;
export const RISK_FIELDS = Object.keys(riskFieldLabels) as RiskField[];

export const RISK_TEXT_LENGTH = 4000;
export const NEEDS_CONTROL = 'Agregue un control para guardar: el riesgo es intolerable.';

const text = field.text(RISK_TEXT_LENGTH);

export const riskSchema = object({
  process: text.required('Falta el proceso.'),
  task: text.required('Falta la tarea.'),
  jobPosition: text.default(''),
  hazard: text.required('Falta el peligro.'),
  risk: text.required('Falta el riesgo.'),
  probability: field.count(4).min(1, 'Falta la probabilidad.').required('Falta la probabilidad.'),
  consequence: field.count(4).min(1, 'Falta la consecuencia.').required('Falta la consecuencia.'),
  controls: text
    .default('')
    .test('needed', NEEDS_CONTROL, (controls, { parent }) => Boolean(controls) || riskLevel(parent) !== 'intolerable'),
  routine: boolean().default(true),
  family: field.optionalChoice(familyLabels).default(null),
  controlKind: field.optionalChoice(controlKindLabels).default(null),
  note: text.default(''),
});
export type Risk = InferType<typeof riskSchema>;

export interface IperRow extends Risk {
  id: string;
  value: number;
  level: RiskLevel;
  editedAt: Instant;
}

export function riskOf(row: Risk): Risk {
  return Object.fromEntries(RISK_FIELDS.map((name) => [name, row[name]])) as Risk;
}

export function changedFields(before: Risk, after: Risk): RiskField[] {
  return RISK_FIELDS.filter((name) => before[name] !== after[name]);
}

export function rated<Row extends Risk>(row: Row): Row & Pick<IperRow, 'value' | 'level'> {
  return { ...row, value: riskValue(row), level: riskLevel(row) };
}

export function fitsScale({ probability, consequence }: Risk, scale: Scale): boolean {
  return [probability, consequence].every((score) => scoresOf(scale).includes(score));
}

export const iperRowWording: TimelineWording = {
  noun: 'el riesgo',
  fields: {
    ...riskFieldLabels,
    routine: labelledField(riskFieldLabels.routine, { true: 'Sí', false: 'No' }),
    family: labelledField(riskFieldLabels.family, familyLabels),
    controlKind: labelledField(riskFieldLabels.controlKind, controlKindLabels),
  },
  actions: {
    overruled: () => ({ sentence: 'hizo un cambio que no se aplicó, porque había uno posterior' }),
    restored: () => ({ sentence: 'recuperó el riesgo' }),
  },
};
