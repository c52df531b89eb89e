/** An upper estimate for body text, in points. The fonts are loaded only in the worker thread. */
const CHARACTER_WIDTH = 5.2;
/** Dates, numbers and single words up to this width never wrap. */
const MIN_WRAPPED_WIDTH = 72;

// Not the domain's `sumOf`: importing it would load all the domain's schemas into each PDF worker.
const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export function estimateLineCount(text: string, width: number): number {
  return sum(text.split('\n').map((line) => Math.max(1, Math.ceil((line.length * CHARACTER_WIDTH) / width))));
}

/**
 * Divides `totalWidth` among `columns`, each given as its cells' texts. If everything fits unwrapped, the slack is
 * shared in proportion. Otherwise short columns keep their width and the others share the rest by their amount of text.
 */
export function fitColumnWidths(columns: string[][], totalWidth: number): number[] {
  const measured = columns.map((cells) => {
    const lengths = cells.flatMap((cell) => cell.split('\n')).map((line) => line.length);
    const unwrapped = (lengths.reduce((longest, length) => Math.max(longest, length), 0) + 1) * CHARACTER_WIDTH;
    const weight = unwrapped > MIN_WRAPPED_WIDTH ? sum(lengths) : 0;
    return { unwrapped, minimum: Math.min(unwrapped, MIN_WRAPPED_WIDTH), weight };
  });
  const unwrappedWidth = sum(measured.map(({ unwrapped }) => unwrapped));
  const totalWeight = sum(measured.map(({ weight }) => weight));
  if (unwrappedWidth <= totalWidth || totalWeight === 0)
    return measured.map(({ unwrapped }) => (unwrapped * totalWidth) / unwrappedWidth);
  const spareWidth = totalWidth - sum(measured.map(({ minimum }) => minimum));
  return measured.map(({ minimum, weight }) => minimum + (spareWidth * weight) / totalWeight);
}
