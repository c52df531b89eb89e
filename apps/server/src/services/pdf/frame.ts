import { readFileSync } from 'node:fs';
import type { Column, Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { logoSvg } from '../logo';
import { printable } from './printable';
import type { Letterhead, PdfRequest, ReportImages } from './request';
import { BODY_WIDTH, ink, SIDE_MARGIN, styles } from './theme';

const LOGO_BOX = { width: 96, height: 32 };
/** A longer company name is set smaller, so that even the longest fits above the body. */
const ONE_LINE_NAME = 44;

function companyLogo(key: string | null, images: ReportImages): Column[] {
  const image = key && images[key];
  if (!image) return [];
  return [{ image: key, width: Math.min(LOGO_BOX.width, (LOGO_BOX.height * image.width) / image.height) }];
}

function header({ letterhead, images }: PdfRequest): Content {
  const { title, companyName, companyRut, logoKey, reference } = letterhead;
  const nameStyle = companyName.length > ONE_LINE_NAME ? { fontSize: 7, lineHeight: 1 } : { fontSize: 10.5 };
  return {
    margin: [SIDE_MARGIN, 32, SIDE_MARGIN, 0],
    columnGap: 10,
    columns: [
      ...companyLogo(logoKey, images),
      [
        { text: companyName, bold: true, ...nameStyle },
        { text: `RUT ${companyRut}`, color: ink.muted },
      ],
      {
        width: 170,
        alignment: 'right',
        stack: [
          { text: title, bold: true, marginTop: 2 },
          { text: reference, color: ink.muted },
        ],
      },
    ],
  };
}

function footer({ reference }: Letterhead, page: number, pageCount: number): Content {
  return {
    margin: [SIDE_MARGIN, 14, SIDE_MARGIN, 0],
    stack: [
      { canvas: [{ type: 'line', x1: 0, y1: 0, x2: BODY_WIDTH, y2: 0, lineWidth: 0.5, lineColor: ink.border }] },
      {
        marginTop: 6,
        columnGap: 5,
        style: 'small',
        columns: [
          { svg: logoSvg, width: 12 },
          { text: `Emitido y sellado con Treile · ${reference}`, marginTop: 1.5 },
          { text: `Página ${page} de ${pageCount}`, width: 90, alignment: 'right', marginTop: 1.5 },
        ],
      },
    ],
  };
}

/** The page that every document shares. Images go in as bytes, since pdfmake may open no file. */
export function framed(request: PdfRequest): TDocumentDefinitions {
  const { letterhead, body, images } = request;
  return {
    pageSize: 'LETTER',
    pageMargins: [SIDE_MARGIN, 88, SIDE_MARGIN, 60],
    version: '1.7',
    language: 'es-CL',
    displayTitle: true,
    info: { title: `${letterhead.title} · ${letterhead.reference}`, author: letterhead.companyName, creator: 'Treile' },
    defaultStyle: { font: 'Inter', fontSize: 9, lineHeight: 1.12, color: ink.text },
    styles,
    images: Object.fromEntries(Object.entries(images).map(([key, { path }]) => [key, readFileSync(path) as never])),
    header: () => printable(header(request)),
    footer: (page, pageCount) => printable(footer(letterhead, page, pageCount)),
    content: printable(body),
  };
}
