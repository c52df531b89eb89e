import { array, object, type InferType } from 'yup';
import { describeSeat, type Meeting, type Seat } from '../committees';
import { formatDay, formatInstant } from '../dates';
import { editOf, field, hasNoRepeats } from '../fields';
import type { OwnFields, SignableRecord, SignableRules } from './record';

export const agreementSchema = object({
  id: field.text(64).required(),
  text: field.text(2000).required('Escriba el acuerdo.'),
  ownerId: field.id().nullable().default(null),
  dueDate: field.day().nullable().default(null),
});
export type Agreement = InferType<typeof agreementSchema>;

/** The meeting and its committee as they stood when the minutes were last saved or sent. */
export interface Sitting extends Pick<Meeting, 'scheduledAt' | 'place' | 'agenda'> {
  committeeName: string;
  /** Absent for a committee of the whole company. */
  siteName?: string;
  members: (Seat & { name: string; present: boolean | null })[];
}

export interface Minutes extends SignableRecord {
  meetingId: string;
  committeeId: string;
  body: string;
  agreements: Agreement[];
  sitting: Sitting;
}

export const minutesFormSchema = object({
  body: field.text(100_000).required('Escriba los temas tratados.'),
  agreements: array(agreementSchema.required())
    .max(200)
    .test('distinct', 'Hay acuerdos repetidos.', (all) => hasNoRepeats(all, ({ id }) => id)),
});
export const minutesCreateSchema = minutesFormSchema.shape({ id: field.id(), meetingId: field.id().required() });
export const minutesEditSchema = editOf(minutesFormSchema);

export const minutesRules: SignableRules<OwnFields<Minutes>, Pick<Minutes, 'body' | 'agreements' | 'sitting'>> = {
  title: 'Acta de comité paritario',
  collection: 'minutes',
  read: 'committees.read',
  edit: 'committees.edit',
  drafted: true,
  label: ({ sitting }) => `${sitting.committeeName}, ${formatInstant(sitting.scheduledAt)}`,
  facts: ({ body, agreements, sitting }) => ({ body, agreements, sitting }),
  statement: (
    { body, agreements, sitting: { committeeName, siteName = '', scheduledAt, place, agenda, members } },
    nameOf,
  ) => ({
    title: `Acta de reunión: ${committeeName}`,
    facts: { Fecha: formatInstant(scheduledAt), Lugar: place, 'Centro de trabajo': siteName },
    sections: [
      agenda !== '' && { heading: 'Tabla', text: agenda },
      { heading: 'Temas tratados', text: body },
      agreements.length > 0 && {
        heading: 'Acuerdos',
        table: [
          ['Acuerdo', 'Responsable', 'Plazo'],
          ...agreements.map(({ text, ownerId, dueDate }) => [
            text,
            ownerId ? nameOf(ownerId) : '',
            dueDate ? formatDay(dueDate) : '',
          ]),
        ],
      },
      members.length > 0 && {
        heading: 'Integrantes',
        table: [
          ['Nombre', 'Calidad', 'Asistencia'],
          ...members.map((member) => [
            member.name,
            describeSeat(member),
            member.present === null ? 'Sin registro' : member.present ? 'Presente' : 'Ausente',
          ]),
        ],
      },
    ],
    declaration: 'Quien asistió aprueba esta acta con su firma. Quien no asistió declara haberla leído.',
  }),
};
