import { claimDeadline, describeClock, effectsOf, layOutTree, makesCycle, newNode, withoutNode } from '@treile/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const trees = fc
  .array(fc.record({ effects: fc.array(fc.nat(), { minLength: 1, maxLength: 2 }), text: fc.lorem({ maxCount: 25 }) }), {
    minLength: 1,
    maxLength: 24,
    size: 'max',
  })
  .map((drafts) =>
    drafts.map(({ effects, text }, index) => {
      const [parentId = null, ...otherEffectIds] = index ? effects.map((effect) => `n${effect % index}`) : [];
      return newNode(`n${index}`, { accidentId: 'a', text, parentId, otherEffectIds });
    }),
  );
const runs = { seed: 44, numRuns: 15 };

test('no two boxes overlap, and every cause lies to the right of its effects', () => {
  const check = fc.property(trees, (nodes) => {
    const { boxes } = layOutTree(nodes);
    for (const a of boxes) {
      expect(
        boxes.filter((b) => a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height),
      ).toEqual([a]);
      expect(boxes.filter((b) => effectsOf(a.node).includes(b.node.id) && b.x >= a.x)).toEqual([]);
    }
  });
  fc.assert(check, runs);
});

test('every link is drawn once', () => {
  const check = fc.property(trees, (nodes) => {
    expect(layOutTree(nodes).connectors).toHaveLength(nodes.flatMap(effectsOf).length);
  });
  fc.assert(check, runs);
});

test('a narrower box grows taller to hold the same text', () => {
  const nodes = [newNode('n0', { accidentId: 'a', text: 'La baranda había sido retirada el día anterior' })];
  const narrow = layOutTree(nodes, { boxWidth: 110, labelWidth: 0, columnGap: 40, rowGap: 8 });
  expect(narrow.height).toBeGreaterThan(layOutTree(nodes).height);
});

test('the injury can be the cause of nothing, and removing a fact leaves no link to it', () => {
  const check = fc.property(trees, fc.nat(), (nodes, pick) => {
    const { id } = nodes[pick % nodes.length]!;
    expect(makesCycle(nodes, { ...nodes[0]!, otherEffectIds: [id] })).toBe(true);
    const rest = withoutNode(nodes, id);
    expect(rest.flatMap(effectsOf)).not.toContain(id);
    expect(rest.filter((node) => makesCycle(rest, node))).toEqual([]);
  });
  fc.assert(check, runs);
});

test('the DIAT clock runs 24 hours from when the employer knew, until there is a folio', () => {
  const accident = {
    kind: 'commuting',
    diatFolio: '',
    occurredAt: '2027-01-04T10:00:00Z',
    learnedAt: '2027-01-05T12:00:00Z',
  } as const;
  expect(describeClock(claimDeadline(accident)!, '2027-01-06T08:40:00Z')).toBe('Quedan 3 h 20 min');
  expect(describeClock(claimDeadline({ ...accident, learnedAt: null })!, '2027-01-08T11:00:00Z')).toBe(
    'Venció hace 3 días',
  );
  expect([claimDeadline({ ...accident, diatFolio: '7' }), claimDeadline({ ...accident, kind: 'incident' })]).toEqual([
    null,
    null,
  ]);
});
