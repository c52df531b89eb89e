import { draftMeasures, judgeItem, readinessRules, riskFinder } from '@treile/domain';
import { expect, test } from 'vitest';

const today = '2027-01-08';
const row = { controls: 'Barrera', level: 'important', controlKind: 'engineering', note: 'Embarazadas' };
const seats = ['employer', 'worker'].flatMap((side) =>
  ['titular', 'alternate'].flatMap((kind) => Array(3).fill({ side, kind, workerId: 'w' })),
);
const held = (day: string) => ({ state: 'held', scheduledAt: `${day}T15:00:00Z`, minutes: { state: 'signed' } });
const filed = (kind: string) => ({ kind, version: 1, uploadedOn: '2026-01-08', reviewOn: today });

/** Stands at the edge of every rule, on its good side. */
const exemplary = (): any => ({
  today,
  headcount: 101,
  sites: [{ id: 's', name: 'Planta', headcount: 26 }],
  people: { active: 26, qualified: 26, uninformed: 0, outdated: 0, thinlyInformed: 0, withRegulation: 26 },
  ppe: { equipped: 9, unsigned: 0, overdue: 0, uncertified: 0, trained: 9, tested: 9 },
  uncoveredPositions: [],
  matrices: [
    {
      id: 'm',
      versionId: 'v',
      publishedAt: '2026-01-08T15:00:00.000Z',
      publishedOn: '2026-01-08',
      reviewOn: today,
      rows: [
        { ...row, family: 'musculoskeletal' },
        { ...row, family: 'psychosocial' },
      ],
    },
  ],
  programmes: [
    {
      matrixId: 'm',
      matrixVersionId: 'v',
      dueOn: '2026-02-07',
      createdAt: '2026-02-07T15:00Z',
      signedAt: '2026-02-08T15:00Z',
      evaluatedOn: '2026-12-01',
      measures: draftMeasures([], today),
    },
  ],
  documents: ['internal_regulation', 'emergency_plan', 'risk_map'].map(filed),
  committees: [
    {
      siteId: 's',
      electedOn: '2026-10-05',
      constitutedOn: '2026-10-05',
      registeredOn: '2026-10-26',
      validUntil: today,
      members: [...seats],
      meetings: [held('2026-11-10'), held('2026-12-10')],
    },
  ],
  oriented: ['w'],
  lastDrill: { date: '2026-01-08' },
  accidents: [{ kind: 'incident', occurredAt: '2026-06-01T12:00Z', investigated: true }],
  monthsLacking: { headcount: [], split: [] },
});

const flaws: [item: number, status: string, spoil: (records: any) => unknown][] = [
  [2, 'missing', (all) => all.uncoveredPositions.push('Chofer')],
  [3, 'missing', (all) => all.matrices[0].rows.pop()],
  [5, 'missing', (all) => (all.matrices[0].rows[0].controls = '')],
  [6, 'expired', (all) => (all.matrices[0].publishedOn = '2026-01-07')],
  [6, 'expired', (all) => (all.accidents[0].kind = 'work')],
  [8, 'expired', (all) => (all.programmes[0].createdAt = '2026-02-08T15:00Z')],
  [8, 'expired', (all) => (all.matrices[0].versionId = 'newer')],
  [9, 'missing', (all) => (all.programmes[0].signedAt = null)],
  [10, 'missing', (all) => all.programmes[0].measures.shift()],
  [13, 'missing', (all) => (all.matrices[0].rows[0].controlKind = 'ppe')],
  [14, 'missing', (all) => (all.ppe.unsigned = 1)],
  [14, 'expired', (all) => (all.ppe.overdue = 1)],
  [16, 'missing', (all) => (all.ppe.uncertified = 1)],
  [18, 'missing', (all) => (all.ppe.trained = 8)],
  [19, 'missing', (all) => (all.ppe.tested = 8)],
  [20, 'expired', (all) => (all.programmes[0].evaluatedOn = '2026-01-07')],
  [21, 'missing', (all) => (all.people.uninformed = 1)],
  [21, 'expired', (all) => (all.people.outdated = 1)],
  [22, 'missing', (all) => (all.people.thinlyInformed = 1)],
  [23, 'missing', (all) => (all.people.qualified = 25)],
  [27, 'expired', (all) => (all.documents[1].reviewOn = '2027-01-07')],
  [28, 'expired', (all) => (all.lastDrill.date = '2026-01-07')],
  [30, 'expired', (all) => (all.committees[0].validUntil = '2027-01-07')],
  [30, 'missing', (all) => all.committees[0].members.pop()],
  [30, 'missing', (all) => all.sites.push({ id: 'other', name: 'Bodega', headcount: 26 })],
  [31, 'missing', (all) => all.oriented.pop()],
  [32, 'missing', (all) => (all.committees[0].registeredOn = null)],
  [32, 'check_on_site', (all) => (all.committees[0].registeredOn = '2026-10-27')],
  [34, 'expired', (all) => all.committees[0].meetings.pop()],
  [35, 'missing', (all) => (all.committees[0].meetings[0].minutes = null)],
  [46, 'missing', (all) => all.monthsLacking.split.push('2026-05-01')],
  [47, 'missing', (all) => all.monthsLacking.headcount.push('2026-05-01')],
  [49, 'missing', (all) => (all.people.withRegulation = 25)],
  [51, 'expired', (all) => (all.documents[0].uploadedOn = '2026-01-07')],
  [53, 'missing', (all) => all.documents.pop()],
  [59, 'missing', (all) => (all.accidents[0].investigated = false)],
];

test.each(flaws)('item %i goes from evidenced to %s', (item, status, spoil) => {
  const records = { ...exemplary(), headcount: item === 47 ? 100 : 101 };
  expect(judgeItem(item, records).status).toBe('evidenced');
  spoil(records);
  expect(judgeItem(item, records).status).toBe(status);
});

test('every computed item is tried on both sides', () => {
  expect([...new Set(flaws.map(([item]) => String(item)))]).toEqual(Object.keys(readinessRules));
});

test.each([
  [9, [7, 47]],
  [10, [7, 39, 47]],
  [25, [7, 39, 47]],
  [26, [30, 47]],
  [100, [30, 47]],
  [101, [30, 41]],
])('%i people have the duties %j', (headcount, duties) => {
  const records = { ...exemplary(), headcount, sites: [{ id: 's', headcount }] };
  expect([7, 30, 39, 41, 47].filter((item) => judgeItem(item, records).status !== 'not_applicable')).toEqual(duties);
});

test('a position finds its rows whatever its gender, number or place in a list, and not those of a longer title', () => {
  const cells = [
    'SOLDADORES',
    'Ayudante, Soldador/a',
    'Pintor y soldador(a)',
    'Todos los cargos',
    'Ayudante de soldador',
    '',
  ];
  const risksFor = riskFinder([
    { siteId: null, rows: cells.map((jobPosition) => ({ jobPosition, value: 1 })) },
    { siteId: 'other', rows: [{ jobPosition: 'Soldador' }] },
  ] as any);
  expect(risksFor({ position: 'Soldadora', siteId: 's' }).rows.map(({ jobPosition }) => jobPosition)).toEqual(
    cells.slice(0, 4),
  );
  expect(['Chofer', ''].map((position) => risksFor({ position, siteId: 's' }).named)).toEqual([false, false]);
});
