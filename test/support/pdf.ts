import { getDocument, OPS, VerbosityLevel, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

export { verifySeal } from './seal';

async function readPages<Result>(bytes: Uint8Array, read: (page: PDFPageProxy) => Promise<Result>): Promise<Result[]> {
  // pdf.js takes over the buffer that it is given.
  const task = getDocument({ data: new Uint8Array(bytes), isEvalSupported: false, verbosity: VerbosityLevel.ERRORS });
  try {
    const pdf = await task.promise;
    return await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1).then(read)));
  } finally {
    await task.destroy();
  }
}

/** Each page's pieces of text, with where they end and how high they sit, in points from the bottom left. */
export function pdfPages(bytes: Uint8Array) {
  return readPages(bytes, async (page) =>
    (await page.getTextContent()).items.flatMap((item) =>
      'str' in item
        ? [
            {
              text: item.str + (item.hasEOL ? '\n' : ''),
              right: Number(item.transform[4]) + item.width,
              y: Number(item.transform[5]),
            },
          ]
        : [],
    ),
  );
}

/** All the text, with one space for any run of white space, so that a phrase is found wherever its line wraps. */
export async function pdfText(bytes: Uint8Array): Promise<string> {
  const pages = await pdfPages(bytes);
  return pages
    .map((pieces) => pieces.map(({ text }) => text).join(''))
    .join(' ')
    .replace(/\s+/g, ' ');
}

/** How many times a bitmap is drawn: photos, signatures, and a company's logo once a page. */
export async function pdfImageCount(bytes: Uint8Array): Promise<number> {
  const operations = await readPages(bytes, async (page) => (await page.getOperatorList()).fnArray);
  return operations.flat().filter((operation) => operation === OPS.paintImageXObject).length;
}
