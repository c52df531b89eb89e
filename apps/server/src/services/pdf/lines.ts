import { textWidth, type TextStyle } from './fonts';

export type Run = Partial<TextStyle> & { text: string };

/**
 * The same runs with a line break wherever `room` runs out, or null if a single word does not fit. pdfmake spends its
 * time and memory word by word, but takes a line that it need not wrap as one piece.
 */
export function breakLines(runs: Run[], inherited: TextStyle, room: number): Run[] | null {
  const broken: Run[] = [];
  let used = 0;
  for (const run of runs) {
    const style = { ...inherited, ...run };
    const space = textWidth(' ', style);
    let text = '';
    for (const word of run.text.split(/(?<=[ \n])/)) {
      const width = textWidth(word.replace(/[ \n]$/, ''), style);
      if (width > room) return null;
      if (width > 0 && used + width > room) {
        text += '\n';
        used = 0;
      }
      text += word;
      used = word.endsWith('\n') ? 0 : used + width + (word.endsWith(' ') ? space : 0);
    }
    broken.push({ ...run, text });
  }
  return broken;
}
