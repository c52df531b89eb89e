import {
  witnessAsSigner,
  witnessCreateSchema,
  witnessEditSchema,
  type WitnessEdit,
  type WitnessInput,
} from '@treile/domain';
import type { WriteKind } from './kind';
import { asRequests, newSignable } from './signables';

const collection = 'witness-statements';
const statement = {
  collection,
  describe: (): string => 'Declaración de testigo',
  quote: ({ text }: WitnessEdit): string | undefined => text,
} as const;

const take: WriteKind<WitnessInput> = {
  ...statement,
  method: 'post',
  path: () => `/${collection}`,
  schema: witnessCreateSchema,
  creates: true,
  apply(view, { recordId: id, body }) {
    const accident = view.get('accidents', body.accidentId);
    if (!accident || view.get(collection, id)) return;
    const own = { about: '', workerId: null, email: null, phone: null, ...body, id };
    view.put(collection, {
      ...own,
      ...newSignable('witness_statement', id, accident.companyId, [witnessAsSigner(own)]),
    });
    const others = accident.statements.filter((other) => other.id !== id);
    view.put('accidents', {
      ...accident,
      statements: [...others, { id, name: body.name, text: body.text, signed: false }],
    });
  },
};

const correct: WriteKind<WitnessEdit> = {
  ...statement,
  method: 'patch',
  path: ({ recordId }) => `/${collection}/${recordId}`,
  schema: witnessEditSchema,
  apply: (view, { recordId: id, body, refusal }) =>
    view.change(collection, id, (record) =>
      refusal || record.state === 'signed'
        ? {}
        : { ...body, signers: asRequests('witness_statement', id, [witnessAsSigner({ ...record, ...body })]) },
    ),
};

export const witnessWrites = { 'witness_statement.create': take, 'witness_statement.edit': correct };
