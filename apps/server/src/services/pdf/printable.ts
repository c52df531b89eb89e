import type { Content, Table } from 'pdfmake/interfaces';
import { fontFor, type TextStyle } from './fonts';
import { breakLines, type Run } from './lines';
import { isLatin1 } from './quickLatin';
import { bodyStyle, styles } from './theme';

type Node = Record<string, unknown>;

const REPLACEMENT = '\ufffd';
/** It stays until the text is cut into characters, since it makes one emoji of several. */
const JOINER = '\u200d';
const INVISIBLE = /(?![\n\u200d])[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
/** Longer than a SHA-256, which must stay in one piece to be copied. */
const LONG_WORD = /([^ \n]{65,})/;

const graphemes = new Intl.Segmenter('es');

function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\x85\u2028\u2029]/g, '\n')
    .replaceAll('\t', ' ')
    .replace(INVISIBLE, '');
}

function splitByFont(text: string): Run[] {
  if (isLatin1(text)) return [{ text }];
  const runs: Run[] = [];
  for (const { segment } of graphemes.segment(text)) {
    const character = segment.replaceAll(JOINER, '');
    const own = isLatin1(character) ? 'Inter' : fontFor(character);
    const run: Run = own ? { text: character, font: own } : { text: REPLACEMENT, font: 'DejaVu' };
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

function styleOf(node: Node, inherited: TextStyle): TextStyle {
  const named: Partial<TextStyle> = styles[node.style as keyof typeof styles] ?? {};
  const { fontSize = named.fontSize ?? inherited.fontSize, bold = named.bold ?? inherited.bold } =
    node as Partial<TextStyle>;
  return { font: inherited.font, fontSize, bold };
}

function hasSideMargin({ margin, marginLeft, marginRight }: Node): boolean {
  return Boolean(marginLeft || marginRight || (Array.isArray(margin) ? margin[0] || margin[2] : margin));
}

/** `width` is what the parent gives the node. Where it is not a number of points, pdfmake breaks the lines. */
function rewrite(content: unknown, inherited: TextStyle, width?: unknown): unknown {
  if (Array.isArray(content)) return content.map((child) => rewrite(child, inherited, width));
  const node: Node = typeof content === 'object' ? { ...content } : { text: content };
  const style = styleOf(node, inherited);
  const room = typeof width === 'number' && !hasSideMargin(node) ? width : undefined;
  if ('text' in node) {
    const runs = runsOf(node.text);
    const lines = room && breakLines(runs, style, room);
    return Object.assign(node, lines ? { text: lines, noWrap: true } : { text: runs });
  }
  if (node.stack) node.stack = rewrite(node.stack, style, room);
  if (node.columns) node.columns = (node.columns as Node[]).map((column) => rewrite(column, style, column.width));
  if (node.table) {
    const { body, widths } = node.table as Table;
    node.table = {
      ...node.table,
      body: body.map((row) =>
        row.map((cell, index) => rewrite(cell, style, (cell as Node).colSpan ? undefined : widths?.[index])),
      ),
    };
  }
  for (const key of ['ul', 'ol', 'section']) if (node[key]) node[key] = rewrite(node[key], style);
  return node;
}

/** Gives each character a font that has it, or a visible replacement, and keeps every line inside its column. */
export function printable(content: Content, width?: number): Content {
  return rewrite(content, bodyStyle, width) as Content;
}
