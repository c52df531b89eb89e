import type { Content } from 'pdfmake/interfaces';
import { fontFor } from './fonts';

type Node = Record<string, unknown>;
type Run = Node & { text: string };

const REPLACEMENT = '\ufffd';
const BEYOND_LATIN_1 = /[^\n\x20-\x7e\xa0-\xff]/;
const INVISIBLE = /(?!\n)[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
/** Longer than a SHA-256, which must stay in one piece to be copied. */
const LONG_WORD = /([^ \n]{65,})/;
/** Under these keys pdfmake expects more content. */
const CONTAINERS = ['stack', 'columns', 'table', 'body', 'ul', 'ol', 'section'];

const graphemes = new Intl.Segmenter('es');

function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\x85\u2028\u2029]/g, '\n')
    .replaceAll('\t', ' ')
    .replace(INVISIBLE, '');
}

function splitByFont(text: string): Run[] {
  if (!BEYOND_LATIN_1.test(text)) return [{ text }];
  const runs: Run[] = [];
  for (const { segment } of graphemes.segment(text)) {
    const own = fontFor(segment);
    const run = own ? { text: segment, font: own } : { text: REPLACEMENT, font: fontFor(REPLACEMENT) };
    const last = runs.at(-1);
    if (last && last.font === run.font) last.text += run.text;
    else runs.push(run);
  }
  return runs;
}

/** One flat list, since pdfmake drops the style of a run that holds other runs. */
function runsOf(text: unknown): Run[] {
  if (Array.isArray(text)) return text.flatMap(runsOf);
  if (text && typeof text === 'object') return runsOf((text as Node).text).map((run) => ({ ...text, ...run }));
  return tidy(String(text ?? ''))
    .split(LONG_WORD)
    .flatMap((part, index) => splitByFont(part).map((run) => (index % 2 ? { ...run, wordBreak: 'break-all' } : run)));
}

function rewrite(node: unknown): unknown {
  if (Array.isArray(node)) return node.map(rewrite);
  if (typeof node !== 'object') return { text: runsOf(node) };
  const copy: Node = { ...node };
  if ('text' in copy) copy.text = runsOf(copy.text);
  for (const key of CONTAINERS) if (key in copy) copy[key] = rewrite(copy[key]);
  return copy;
}

/** Gives each character a font that has it, or a visible replacement, and lets very long words wrap. */
export function printable(content: Content): Content {
  return rewrite(content) as Content;
}
