import { object, type InferType } from 'yup';
import { editOf, field } from '../fields';
import { signerIdFor, type OwnFields, type SignableRecord, type SignableRules, type Signer } from './record';

export interface WitnessStatement extends SignableRecord {
  accidentId: string;
  /** The accident as it was called when the statement was taken. It names nobody. */
  about: string;
  workerId: string | null;
  name: string;
  email: string | null;
  phone: string | null;
  text: string;
}

export const witnessFormSchema = object({
  workerId: field.id().nullable(),
  name: field.text().required('Escriba el nombre de quien declara.'),
  email: field.email().nullable(),
  phone: field.phone().nullable(),
  text: field.text(20_000).required('Escriba la declaración.'),
});
export const witnessEditSchema = editOf(witnessFormSchema);
export const witnessCreateSchema = witnessFormSchema.shape({
  id: field.id(),
  accidentId: field.id().required(),
  about: field.text(),
});
export type WitnessInput = InferType<typeof witnessCreateSchema>;
export type WitnessEdit = InferType<typeof witnessEditSchema>;

export function witnessAsSigner({
  id,
  workerId,
  name,
  email,
  phone,
}: Omit<OwnFields<WitnessStatement>, 'about'> & { id: string }): Signer {
  return {
    id: signerIdFor(id, 'witness'),
    workerId,
    signerName: name,
    signerRut: null,
    signerEmail: email,
    signerPhone: phone,
    capacity: 'Testigo',
  };
}

export const witnessRules: SignableRules<
  OwnFields<WitnessStatement>,
  Omit<OwnFields<WitnessStatement>, 'email' | 'phone'>
> = {
  title: 'Declaración de testigo',
  collection: 'witness-statements',
  read: 'investigations.read',
  edit: 'investigations.edit',
  label: ({ name }) => `Declaración de ${name}`,
  facts: ({ accidentId, about, workerId, name, text }) => ({ accidentId, about, workerId, name, text }),
  statement: ({ about, name, text }) => ({
    title: 'Declaración de testigo',
    facts: { Declara: name, Sobre: about },
    sections: [{ heading: 'Relato', text }],
    declaration: 'Declaro que este relato recoge lo que vi y oí, y que lo entrego libremente.',
  }),
};
