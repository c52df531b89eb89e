import { boolean, object, type InferType } from 'yup';
import { listQuerySchema } from './api';
import { formatDay, type Day } from './dates';
import { editOf, field } from './fields';
import { activeField } from './team';
import { labelledField, namedField, type TimelineWording } from './timeline/entry';

export const sexLabels = { female: 'Mujer', male: 'Hombre', other: 'Otro' } as const;
export type Sex = keyof typeof sexLabels;

export interface Worker {
  id: string;
  companyId: string;
  rut: string;
  name: string;
  position: string;
  siteId: string | null;
  email: string | null;
  phone: string | null;
  sex: Sex | null;
  hiredOn: Day | null;
  active: boolean;
  /** The last size delivered of each PPE item, by its name. */
  sizes: Record<string, string>;
}

export const workerFormSchema = object({
  rut: field.rut().required('Escriba el RUT.'),
  name: field.text().required('Escriba el nombre completo.'),
  position: field.text(),
  siteId: field.id().nullable(),
  email: field.email().nullable(),
  phone: field.phone().nullable(),
  sex: field.optionalChoice(sexLabels),
  hiredOn: field.day().nullable(),
  active: boolean(),
});
export const workerCreateSchema = workerFormSchema.shape({ id: field.id(), companyId: field.id().required() });
export const workerEditSchema = editOf(workerFormSchema);
export type WorkerInput = InferType<typeof workerCreateSchema>;

export const workerQuerySchema = listQuerySchema.shape({ siteId: field.id(), active: boolean() });
export type WorkerQuery = InferType<typeof workerQuerySchema>;

/** A RUT is found with or without its dots and dash. */
export function workerSearchText({ name, position, rut }: Worker): string {
  return `${name} ${position} ${rut} ${rut.replaceAll('.', '')} ${rut.replace(/[.-]/g, '')}`;
}

export const workerWording: TimelineWording = {
  noun: 'la ficha',
  fields: {
    name: 'Nombre',
    rut: 'RUT',
    position: 'Cargo',
    siteId: namedField('Centro de trabajo'),
    email: 'Correo',
    phone: 'Teléfono',
    sex: labelledField('Sexo', sexLabels),
    hiredOn: { label: 'Ingreso', show: formatDay },
    active: activeField,
  },
};
