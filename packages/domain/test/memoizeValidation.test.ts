import fc from 'fast-check';
import { expect, test } from 'vitest';
import { array, type Schema, type ValidationError } from 'yup';
import { answerEditSchema } from '../src';
import { memoizeValidation } from '../src/memoizeValidation';

const plainSchema = array(answerEditSchema.required());
const memoizedSchema = array(memoizeValidation(answerEditSchema.required()));

const answer = fc.record(
  {
    itemId: fc.constantFrom('item-1', ' item-1 ', '', 7),
    result: fc.constantFrom('complies', 'na', 'unknown', null),
    note: fc.constantFrom('', 'Sin baranda', 'Con NUL\0'),
    photoKeys: fc.constantFrom([], ['not-an-id']),
    unknownField: fc.constant(true),
  },
  { requiredKeys: ['itemId'], noNullPrototype: true },
);

function getOutcome(schema: Schema, input: unknown) {
  try {
    return { value: schema.validateSync(input, { stripUnknown: true, abortEarly: false }) };
  } catch (error) {
    return { errors: (error as ValidationError).inner.map(({ path, message }) => [path, message]) };
  }
}

test('a memoized schema returns the same values and errors as the plain schema', () => {
  const property = fc.property(fc.array(fc.option(answer), { maxLength: 3 }), (answers) => {
    expect(getOutcome(memoizedSchema, answers)).toEqual(getOutcome(plainSchema, answers));
  });
  fc.assert(property, { seed: 16_744, numRuns: 1000 });
});
