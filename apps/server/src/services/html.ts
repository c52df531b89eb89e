import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

export function templatePath(name = ''): string {
  return fileURLToPath(new URL(`templates/${name}`, import.meta.url));
}

const eta = new Eta({ views: templatePath(), cache: true });

/** Fills a template. `<%= %>` escapes, so users' text stays text. */
export function renderHtml(template: string, data: object): string {
  return eta.render(template, data);
}
