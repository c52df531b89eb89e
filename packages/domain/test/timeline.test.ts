import { expect, test } from 'vitest';
import { blankAnswer, describeEntry, type TimelineData, type TimelineEntry } from '../src';

const names: Record<string, string> = { bruno: 'Bruno Peña', carla: 'Carla Soto' };

function described(entityType: string, action: string, data: TimelineData = {}, actorName: string | null = 'Ana') {
  return describeEntry({ entityType, action, data, actorName } as TimelineEntry, (id) => names[id] ?? '');
}

test.each([
  ['company', 'created', 'Ana creó la empresa'],
  ['site', 'updated', 'Ana modificó el centro de trabajo'],
  ['audit', 'signed', 'Ana firmó la auditoría'],
  ['audit', 'deleted', 'Ana eliminó la auditoría'],
  ['audit', 'archived', 'Ana archivó la auditoría'],
  ['audit', 'versioned', 'Ana creó la versión 2'],
  ['finding', 'withdrawn', 'Ana retiró el hallazgo'],
  ['user', 'password_changed', 'Ana cambió su contraseña'],
])('%s %s reads "%s"', (entityType, action, sentence) => {
  expect(described(entityType, action, { version: 2 })).toEqual({ sentence, details: [] });
});

test('what no person did is credited to Treile', () => {
  expect(described('audit', 'sealed', { folio: 'AUD-0001' }, null).sentence).toBe(
    'Treile selló el PDF con el folio AUD-0001',
  );
});

test('a change shows labels, names and dates, and no ids or enum values', () => {
  const before = { severity: 'low', ownerId: 'bruno', dueDate: '2027-01-07', sourceId: 'first' };
  const after = { severity: 'high', ownerId: 'carla', dueDate: '2027-02-01', sourceId: 'second' };
  expect(described('finding', 'updated', { before, after }).details).toEqual([
    'Gravedad: Alta (antes: Baja)',
    'Responsable: Carla Soto (antes: Bruno Peña)',
    'Plazo: 1 feb 2027 (antes: 7 ene 2027)',
  ]);
});

test('an empty value reads as missing, and a zero as zero', () => {
  const data = { before: { industry: '', workerCount: 0 }, after: { industry: 'Minería', workerCount: 40 } };
  expect(described('company', 'updated', data).details).toEqual([
    'Rubro: Minería (antes: sin dato)',
    'Dotación: 40 (antes: 0)',
  ]);
});

test('answers read item by item', () => {
  const finding = { id: 'f', severity: 'high', ownerId: 'bruno', dueDate: '2027-02-01' };
  const failed = { ...blankAnswer('a'), result: 'fails', note: 'Sin tapa', photoKeys: ['p1', 'p2'], finding };
  const answers = [
    { number: 1, before: null, after: failed },
    { number: 2, before: failed, after: { ...failed, result: 'complies', photoKeys: ['p1'], finding: null } },
    { number: 3, before: failed, after: { ...failed, note: 'Con tapa' } },
  ];
  expect(described('audit', 'answered', { answers })).toEqual({
    sentence: 'Ana registró 3 respuestas',
    details: [
      'Ítem 1: No cumple; nota agregada; 2 fotos agregadas; hallazgo de gravedad alta a cargo de Bruno Peña para el 1 feb 2027',
      'Ítem 2: Cumple (antes: No cumple); 1 foto quitada',
      'Ítem 3: nota modificada',
    ],
  });
});
