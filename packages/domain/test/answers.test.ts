import { describe, expect, test } from 'vitest';
import {
  auditProgress,
  blankAnswer,
  compliancePct,
  editAnswer,
  editAnswers,
  findingIdFor,
  mergeAnswerEdits,
  type Answer,
  type AnswerEdit,
  type AnswerFinding,
  type Result,
} from '../src';
import { fc } from './seeded';

const finding: AnswerFinding = { id: 'finding', severity: 'high', ownerId: 'ana', dueDate: '2027-02-01' };

describe('compliance', () => {
  test.each([
    [6, 2, 75],
    [4, 3, 57.14],
    [0, 3, 0],
    [0, 0, null],
  ])('%i complying and %i failing make %s', (complies, fails, pct) => expect(compliancePct(complies, fails)).toBe(pct));

  test('leaves out N/A answers, and an item with only a note is unanswered', () => {
    const results = [...Array(4).fill('complies'), ...Array(3).fill('fails'), 'na', null];
    const items = results.map((_result, index) => ({ id: `${index}`, section: '', text: 'Ítem', reference: null }));
    const answers = results.map((result, index) => ({ ...blankAnswer(`${index}`), result, note: 'Visto' }));
    expect(auditProgress(items, answers)).toEqual({
      itemCount: 9,
      answeredCount: 8,
      failCount: 3,
      compliancePct: 57.14,
      state: 'in_progress',
    });
    expect(auditProgress(items, []).state).toBe('draft');
  });

  test('is within half a hundredth of the exact ratio, and never 100 with a failure', () => {
    fc.assert(
      fc.property(fc.nat(999), fc.integer({ min: 1, max: 999 }), (complies, fails) => {
        const pct = compliancePct(complies, fails) as number;
        return pct < 100 && Math.abs(pct - (100 * complies) / (complies + fails)) < 0.005001;
      }),
    );
  });
});

describe('editing an answer', () => {
  const failed: Answer = { itemId: 'a', result: 'fails', note: 'Sin tapa', photoKeys: ['mine', 'theirs'], finding };

  test('keeps what the edit leaves out', () => {
    expect(editAnswer(failed, { itemId: 'a', note: '' })).toEqual({ ...failed, note: '' });
  });

  test.each(['complies', 'na', null] as const)('to %s drops the finding and keeps the evidence', (result) => {
    expect(editAnswer(failed, { itemId: 'a', result })).toEqual({ ...failed, result, finding: null });
  });

  test('keeps a photo that the device never knew of', () => {
    const edit = { itemId: 'a', photoKeys: ['new'], knownPhotoKeys: ['mine'] };
    expect(editAnswer(failed, edit).photoKeys).toEqual(['new', 'theirs']);
  });
});

describe('merged edits have the effect of the edits in turn', () => {
  const keys = fc.shuffledSubarray(['p1', 'p2', 'p3', 'p4']);
  const findings = fc.constantFrom(finding, { ...finding, severity: 'low' as const }, { ...finding, ownerId: 'luis' });
  const otherResults = fc.constantFrom<Result | null>('complies', 'na', null);
  const nothing = fc.constant({});

  const editsOf = (...parts: fc.Arbitrary<Partial<AnswerEdit>>[]): fc.Arbitrary<AnswerEdit[]> =>
    fc.array(
      fc.tuple(fc.constantFrom('a', 'b'), ...parts).map(([itemId, ...rest]) => Object.assign({ itemId }, ...rest)),
    );
  const verdicts = fc.oneof(
    nothing,
    fc.record({ result: otherResults }),
    fc.record({ result: fc.constant('fails' as const), finding: findings }),
  );
  const notes = fc.oneof(nothing, fc.record({ note: fc.constantFrom('', 'Sin tapa', 'Con óxido') }));
  const photos = fc.oneof(nothing, fc.record({ photoKeys: keys, knownPhotoKeys: keys }));
  const deviceEdits = editsOf(verdicts, notes, photos);

  function expectSameEffect(history: AnswerEdit[], edits: AnswerEdit[]) {
    const onServer = editAnswers([], history);
    const merged = edits.reduce<AnswerEdit[]>((queued, edit) => mergeAnswerEdits(queued, [edit]), []);
    expect(editAnswers(onServer, JSON.parse(JSON.stringify(merged)))).toEqual(editAnswers(onServer, edits));
    expect(merged).toHaveLength(new Set(edits.map((edit) => edit.itemId)).size);
  }

  test('as a device makes them, even from a stale view of the photos', () => {
    fc.assert(fc.property(deviceEdits, deviceEdits, expectSameEffect));
  });

  test('when some replace the photos outright or spell out an absent field', () => {
    const absent = fc.oneof(nothing, fc.constant({ note: undefined, result: undefined, finding: null }));
    const edits = editsOf(absent, verdicts, notes, fc.oneof(photos, fc.record({ photoKeys: keys })));
    fc.assert(fc.property(deviceEdits, edits, expectSameEffect));
  });
});

test("an item's finding id depends on the audit and the item alone", () => {
  expect(findingIdFor('audit', 'fuf-1')).toBe(findingIdFor('audit', 'fuf-1'));
  expect([findingIdFor('audit', 'fuf-2'), findingIdFor('other', 'fuf-1')]).not.toContain(
    findingIdFor('audit', 'fuf-1'),
  );
});
