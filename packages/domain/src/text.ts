/** Lower case without accents. The database function `fold` gives the same result. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

export function matchesSearch(text: string, query: string): boolean {
  const folded = fold(text);
  return searchWords(query).every((word) => folded.includes(word));
}

/** PostgreSQL stores neither NUL nor half of an emoji, and pasted text can hold both. */
export function storableText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (found) => (found.length === 2 ? found : '\ufffd'));
}

/** `1.234,5`, with at most `decimals` decimals. */
export function formatNumber(value: number, decimals = 1): string {
  const [whole = '', fraction] = String(Number(value.toFixed(decimals))).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, '.');
  return fraction ? `${grouped},${fraction}` : grouped;
}

export function formatPercent(value: number): string {
  return `${formatNumber(value)}\u00a0%`;
}

/** `1 hallazgo`, `3 hallazgos` */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** Joins the parts that are present with a middle dot. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function abridge(text: string, length: number): string {
  return text.length > length ? `${storableText(text.slice(0, length - 1)).trimEnd()}…` : text;
}

const MOST_SUGGESTIONS = 6;

/** The first few known texts that go on from what was typed. */
export function suggest(known: string[], typed: string): string[] {
  const found: string[] = [];
  for (const text of known) {
    if (text !== typed && matchesSearch(text, typed) && found.push(text) === MOST_SUGGESTIONS) break;
  }
  return found;
}

export function formatSize(bytes: number): string {
  return bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} kB` : `${formatNumber(bytes / 1e6)} MB`;
}
