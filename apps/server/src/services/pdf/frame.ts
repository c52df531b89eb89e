import type { CanvasElement, Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { BIRD_PATH } from '../logo';
import { textWidth } from './fonts';
import { paginate } from './pagination';
import { printable } from './printable';
import type { Letterhead, PdfRequest, ReportImages } from './request';
import { BODY_WIDTH, bodyStyle, ink, SIDE_MARGIN, styles } from './theme';

const LOGO_BOX = { width: 96, height: 32 };
const GAP = 10;

function companyLogo(key: string | null, images: ReportImages): { image: string; width: number }[] {
  const image = key && images[key];
  if (!image) return [];
  return [{ image: key, width: Math.min(LOGO_BOX.width, (LOGO_BOX.height * image.width) / image.height) }];
}

function header({ letterhead, images }: PdfRequest): Content {
  const { title, companyName, companyRut, logoKey, reference } = letterhead;
  const logo = companyLogo(logoKey, images);
  const referenceWidth =
    Math.max(...[title, reference].map((text) => textWidth(text, { ...bodyStyle, bold: true }))) + GAP;
  const width = logo.reduce((rest, image) => rest - image.width - GAP, BODY_WIDTH - referenceWidth - GAP);
  // A long name shrinks to keep the same area, so that even the longest fits above the body.
  const fontSize = Math.min(10.5, 80 / Math.sqrt(companyName.length));
  return {
    margin: [SIDE_MARGIN, 32, SIDE_MARGIN, 0],
    columnGap: GAP,
    columns: [
      ...logo,
      {
        width,
        stack: [
          { text: companyName, bold: true, fontSize, lineHeight: 1 },
          { text: `RUT ${companyRut}`, color: ink.muted, marginTop: 1.5 },
        ],
      },
      {
        width: referenceWidth,
        alignment: 'right',
        stack: [
          { text: title, bold: true, marginTop: 2 },
          { text: reference, color: ink.muted },
        ],
      },
    ],
  };
}

/** At a quarter of its size. Shapes cost far less on each page than an SVG. */
function treileMark(): CanvasElement[] {
  const bird = { type: 'path', d: BIRD_PATH.replace(/\d+/g, (length) => String(Number(length) / 4)), color: 'white' };
  return [
    { type: 'rect', x: 0, y: 0, w: 12, h: 12, r: 2.75, color: ink.primary },
    bird as unknown as CanvasElement,
    { type: 'ellipse', x: 7.25, y: 5.1, r1: 0.6, color: '#D9381E' },
  ];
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
        noWrap: true,
        columns: [
          { canvas: treileMark(), width: 12 },
          { text: `Emitido y sellado con Treile · ${reference}`, marginTop: 1.5 },
          { text: `Página ${page} de ${pageCount}`, width: 90, alignment: 'right', marginTop: 1.5 },
        ],
      },
    ],
  };
}

/** The page that every document shares. Images go in by path: given bytes, pdfmake hashes each in JavaScript. */
export function framed(request: PdfRequest): TDocumentDefinitions {
  const { letterhead, body, images } = request;
  return {
    pageSize: 'LETTER',
    pageMargins: [SIDE_MARGIN, 88, SIDE_MARGIN, 60],
    version: '1.7',
    language: 'es-CL',
    displayTitle: true,
    info: { title: `${letterhead.title} · ${letterhead.reference}`, author: letterhead.companyName, creator: 'Treile' },
    defaultStyle: bodyStyle,
    styles,
    images: Object.fromEntries(Object.entries(images).map(([key, { path }]) => [key, path])),
    header: () => printable(header(request)),
    footer: (page, pageCount) => printable(footer(letterhead, page, pageCount)),
    ...paginate(body.map((block) => printable(block, BODY_WIDTH))),
  };
}
