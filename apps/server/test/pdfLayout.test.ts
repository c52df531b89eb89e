import { MAX_CAUSE_NODES, newNode, type CauseNode } from '@treile/domain';
import type { Content } from 'pdfmake/interfaces';
import { afterAll, expect, test } from 'vitest';
import { startSourcePdfRenderer } from '../../../dev/pdf';
import { pdfPages } from '../../../test/support/pdf';
import { treeFigure } from '../src/api/accidents/treeFigure';
import { sectionHeading, together } from '../src/services/pdf/blocks';
import { SIGNATURES_ID } from '../src/services/pdf/pagination';
import { textTable } from '../src/services/pdf/table';

const renderer = await startSourcePdfRenderer();
afterAll(() => renderer.close());

const letterhead = {
  title: 'Acta',
  companyName: 'Sol SpA',
  companyRut: '76.123.456-0',
  logoKey: null,
  reference: 'Folio 1',
};
/** Line counts that move the content after them across the end of the first page. */
const FILLER_LINE_COUNTS = Array.from({ length: 14 }, (_, index) => 40 + index);

async function renderPageTexts(body: Content[]): Promise<string[]> {
  const pages = await pdfPages(await renderer.render({ letterhead, body, images: {} }));
  return pages.map((pieces) =>
    pieces
      .map(({ text }) => text)
      .join('')
      .replace(/\s+/g, ' '),
  );
}

const buildFiller = (lineCount: number): Content => Array<string>(lineCount).fill('Relleno').join('\n');

function buildTree(nodeCount: number, causesPerNode: number): CauseNode[] {
  return Array.from({ length: nodeCount }, (_, index) =>
    newNode(`n${index}`, {
      accidentId: 'a',
      text: `La baranda fue retirada para descargar moldajes (${index + 1})`,
      parentId: index === 0 ? null : `n${Math.floor((index - 1) / causesPerNode)}`,
    }),
  );
}

test.each(FILLER_LINE_COUNTS)('a heading after %i lines shares a page with its text', async (lineCount) => {
  const pages = await renderPageTexts([buildFiller(lineCount), sectionHeading('Relato'), 'Oí el golpe.']);
  expect(pages.find((page) => page.includes('Relato'))).toContain('Oí el golpe.');
});

test.each(FILLER_LINE_COUNTS)(
  'a declaration after %i lines shares a page with the first signature',
  async (lineCount) => {
    const signatures = {
      id: SIGNATURES_ID,
      stack: [textTable(sectionHeading('Firmas'), [['Firmante'], ['Ana'], ['Luis']])],
    };
    const pages = await renderPageTexts([buildFiller(lineCount), together('Declaro que asistí.'), signatures]);
    expect(pages.find((page) => page.includes('Declaro que asistí.'))).toContain('Ana');
  },
);

test('a date stays on one line beside columns of long text', async () => {
  const longText = 'Reponer la baranda del segundo nivel. '.repeat(8);
  const body = [
    textTable(sectionHeading('Medidas'), [
      ['Medida', 'Motivo', 'Responsable', 'Plazo'],
      [longText, longText, longText, '28 may 2028'],
    ]),
  ];
  const pieces = (await pdfPages(await renderer.render({ letterhead, body, images: {} }))).flat();
  expect(pieces.map(({ text }) => text.trim())).toContain('28 may 2028');
});

test('a chain of four causes is drawn with its texts and needs no table', async () => {
  const [page] = await renderPageTexts(treeFigure(buildTree(4, 1)));
  expect(page).toContain('moldajes (4)');
  expect(page).not.toContain('Hechos del árbol');
});

test('a tree of 40 nodes takes at most three pages', async () => {
  expect((await renderPageTexts(treeFigure(buildTree(40, 1.7)))).length).toBeLessThanOrEqual(3);
});

test.each([
  [40, 1.7],
  [MAX_CAUSE_NODES, 1],
  [MAX_CAUSE_NODES, MAX_CAUSE_NODES],
])('a tree of %i nodes with %d causes each prints every text once', async (nodeCount, causesPerNode) => {
  const nodes = buildTree(nodeCount, causesPerNode);
  const printed = (await renderPageTexts(treeFigure(nodes))).join(' ');
  expect(nodes.filter(({ text }) => printed.split(text).length !== 2)).toEqual([]);
});
