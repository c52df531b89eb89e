import type { ChecklistItem } from './checklists';

const LIST_MARK =
  /^(?:[-–—•·*▪●○☐□✓]+\s*|\d+(?:\.\d+)*(?:\.-|[.)])(?!\d)\s*|\d+(?:\.\d{1,2})+\s+(?=[\p{Lu}¿])|[a-z]\)\s+)/u;
const NUMBER_CELL = /^\d+(\.\d+)*[.)-]*$/;

const isCapitals = (text: string): boolean => text === text.toUpperCase() && text !== text.toLowerCase();

/**
 * One item a line, as copied from a document or a spreadsheet. Numbering and bullets are dropped, and a second column is
 * the reference. A line that ends in a colon, or stands out in capitals, names the section of the items under it.
 */
export function parsePastedChecklist(pasted: string): Omit<ChecklistItem, 'id'>[] {
  const lines = pasted.split(/\r\n|[\r\n]/).flatMap((line) => {
    const cells = line
      .split('\t')
      .map((cell) => cell.trim())
      .filter(Boolean);
    if (NUMBER_CELL.test(cells[0] ?? '') || `${cells[0]} `.replace(LIST_MARK, '') === '') cells.shift();
    const text = cells[0]?.replace(LIST_MARK, '');
    return text ? { text, reference: cells.slice(1).join(' · ') || null } : [];
  });
  const capitalsStandOut = lines.filter(({ text }) => isCapitals(text)).length <= lines.length / 2;
  const headings = lines.map(
    ({ text, reference }) => !reference && (text.endsWith(':') || (capitalsStandOut && isCapitals(text))),
  );
  let section = '';
  return lines.flatMap((line, index) => {
    // A heading with nothing under it would vanish, so it stays as an item.
    if (!headings[index] || headings[index + 1] !== false) return { ...line, section };
    section = line.text.replace(/\s*:$/, '');
    return [];
  });
}
