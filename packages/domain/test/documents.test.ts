import { expect, test } from 'vitest';
import { describeUpload } from '../src';

test.each([
  ['Reglamento interno 2027.pdf', 'Reglamento interno 2027', 'internal_regulation'],
  ['PLAN_DE_EMERGENCIA.v2.docx', 'PLAN_DE_EMERGENCIA.v2', 'emergency_plan'],
  ['Borrador del reglamento interno.pdf', 'Borrador del reglamento interno', undefined],
  ['Acta 12.03.2027', 'Acta 12.03.2027', undefined],
  ['.pdf', '.pdf', undefined],
])('describeUpload gives %s the title %s and the kind %s', (fileName, title, kind) => {
  expect(describeUpload(fileName)).toEqual({ title, kind });
});
