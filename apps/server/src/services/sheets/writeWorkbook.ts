import { printedPageHeaderFooter } from 'write-excel-file/features';
import writeExcelFile, { type Cell, type CellObject } from 'write-excel-file/node';
import * as markup from 'write-excel-file/utility';
import { ink, tones } from '../pdf/theme';
import type { SheetCell, SheetSpec } from './sheet';

/** A literal, not a spread: the library reads dozens of keys from each cell, and is twice as fast when they share one shape. */
function plain(value: string | number | Date): CellObject {
  return { value, wrap: true, alignVertical: 'top' };
}

const header = {
  fontWeight: 'bold',
  alignVertical: 'center',
  backgroundColor: ink.primary,
  textColor: '#FFFFFF',
  height: 32,
} as const;

function toCell(value: SheetCell): Cell {
  if (value === null || value === '') return null;
  if (typeof value !== 'object') return plain(value);
  if ('day' in value) return { ...plain(new Date(value.day)), format: 'dd-mm-yyyy', align: 'left' };
  if ('number' in value) return { ...plain(value.number), format: value.format };
  const { color, fill } = tones[value.tone];
  return { ...plain(value.text), fontWeight: 'bold', textColor: color, backgroundColor: fill };
}

/** Prints each sheet one page wide, with gridlines and its header row on every page. */
function fitToPrint(sheets: SheetSpec[]): {
  files: { transform: Record<string, { transform: (xml: string) => string }> };
} {
  const fitWidth = (xml: string): string => {
    const setup = markup.findElement(xml, 'pageSetup');
    const fitted = setup
      ? markup.replaceElement(xml, setup, '<pageSetup paperSize="1" orientation="landscape" fitToHeight="0"/>')
      : xml;
    return ['<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>', '<printOptions gridLines="1"/>'].reduce(
      (sheetXml, element) =>
        markup.insertElementMarkupAccordingToOrderOfSiblings(
          sheetXml,
          'xl/worksheets/sheet{id}.xml',
          'worksheet',
          element,
        ),
      fitted,
    );
  };
  const titles = sheets
    .map(
      ({ name }, index) =>
        `<definedName name="_xlnm.Print_Titles" localSheetId="${index}">'${name}'!$1:$1</definedName>`,
    )
    .join('');
  const repeatHeaders = (xml: string): string => {
    const names = markup.findElement(xml, 'definedNames');
    if (names) return markup.appendMarkupInsideElement(xml, names, titles);
    return markup.insertElementMarkupAccordingToOrderOfSiblings(
      xml,
      'xl/workbook.xml',
      'workbook',
      `<definedNames>${titles}</definedNames>`,
    );
  };
  return {
    files: {
      transform: {
        'xl/worksheets/sheet{id}.xml': { transform: fitWidth },
        'xl/workbook.xml': { transform: repeatHeaders },
      },
    },
  };
}

export function writeWorkbook(sheets: SheetSpec[]): Promise<Buffer> {
  const laidOut = sheets.map(({ name, columns, rows, pageHeader = '' }) => ({
    sheet: name,
    data: [
      Object.keys(columns).map((value): Cell => ({ ...plain(value), ...header })),
      ...rows.map((row) => row.map(toCell)),
    ],
    columns: Object.values(columns).map((width) => ({ width })),
    stickyRowsCount: 1,
    autoFilter: { from: { row: 1, column: 1 }, to: { row: rows.length + 1, column: Object.keys(columns).length } },
    orientation: 'landscape' as const,
    // A single ampersand starts a formatting code.
    printedPageHeader: { left: pageHeader.replaceAll('&', '&&') },
    printedPageFooter: { left: '&A', right: 'Página &P de &N' },
  }));
  return writeExcelFile(laidOut, {
    fontFamily: 'Calibri',
    fontSize: 10,
    features: [fitToPrint(sheets), printedPageHeaderFooter],
  }).toBuffer();
}
