import type { Risk } from './row';
import { levelLabels, parseScore, scoreStem, type Scale } from './scoring';

const LEVEL_WORDS = Object.values(levelLabels).map(scoreStem);
const LONGEST_SCORE = 28;

/**
 * Rows copied from a spreadsheet. The two scores side by side show where the other cells are: before them come process,
 * task, hazard and risk, or the last few of those, and after them the controls, past any value and level.
 */
export function readPastedRisks(lines: string[][], scale: Scale, above: Risk): Risk[] {
  let previous = above;
  return lines.flatMap((line) => {
    const cells = line.map((cell) => cell.trim());
    if (!cells.some(Boolean) || cells.some((cell) => /^probabilidad$/i.test(cell))) return [];
    const scores = cells.map((cell) =>
      cell.length <= LONGEST_SCORE && (!/\p{L}/u.test(cell) || parseScore(cell.replace(/\d/g, ''), scale))
        ? parseScore(cell, scale)
        : 0,
    );
    const found = scores.findIndex((score, index) => index > 0 && score && scores[index + 1]);
    const at = found < 0 ? Math.max(2, Math.min(4, cells.length)) : found;
    const [risk = '', hazard, task, process] = Array.from({ length: 4 }, (_, back) => cells[at - 1 - back]);
    const rest = cells
      .slice(found < 0 ? at : at + 2)
      .filter((cell) => !/^\d*$/.test(cell) && !LEVEL_WORDS.includes(scoreStem(cell)));
    previous = {
      ...above,
      process: process || previous.process,
      task: task || previous.task,
      hazard: hazard || previous.hazard,
      risk,
      probability: scores[found] ?? 0,
      consequence: found < 0 ? 0 : (scores[found + 1] ?? 0),
      controls: rest.join('; '),
    };
    return previous;
  });
}
