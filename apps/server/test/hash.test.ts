import canonicalize from 'canonicalize';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hashJson, sha256 } from '../src/services/hash';

test('hashJson agrees with an independent RFC 8785 implementation', () => {
  const property = fc.property(fc.jsonValue({ stringUnit: 'binary' }), (value) => {
    expect(hashJson(value)).toBe(sha256(canonicalize(value)!));
  });
  fc.assert(property, { seed: 16_744, numRuns: 2000 });
});
