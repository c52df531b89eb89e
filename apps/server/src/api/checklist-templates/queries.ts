import { matchesSearch, type ChecklistTemplate, type ListQuery, type Page } from '@treile/domain';
import { ChecklistTemplates, type ChecklistTemplateRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Scope } from '../../services/context';
import { listPage } from '../../services/listPage';
import { assertOwned, findAllOwned, findOwned, pick } from '../../services/records';
import { builtInTemplates } from './built-in';

function presentTemplate(row: ChecklistTemplateRow): ChecklistTemplate {
  return { ...pick(row, ['id', 'type', 'name', 'items', 'archivedAt']), builtIn: false };
}

export async function readTemplate(scope: Scope, { id }: { id: string }): Promise<ChecklistTemplate> {
  return (
    builtInTemplates.find((template) => template.id === id) ??
    presentTemplate(await findOwned(scope, ChecklistTemplates, id))
  );
}

export async function assertTemplateExists(scope: Scope, templateId: string): Promise<void> {
  if (!builtInTemplates.some(({ id }) => id === templateId)) await assertOwned(scope, ChecklistTemplates, [templateId]);
}

export async function usableTemplates(scope: Scope): Promise<ChecklistTemplate[]> {
  const own = await findAllOwned(scope, ChecklistTemplates, { where: { archivedAt: null } });
  return [...builtInTemplates, ...own.map(presentTemplate)];
}

/** The first page starts with the built-in templates, which do not count towards `limit`. */
export async function listTemplates(scope: Scope, { input }: Arguments<ListQuery>): Promise<Page<ChecklistTemplate>> {
  const page = await listPage(scope, ChecklistTemplates, input, {
    search: 'name',
    sorts: { name: 'fold(name)' },
    defaultSort: 'name',
    present: (rows) => rows.map(presentTemplate),
  });
  const builtIn =
    input.cursor || input.archived ? [] : builtInTemplates.filter(({ name }) => matchesSearch(name, input.q ?? ''));
  return { ...page, items: [...builtIn, ...page.items] };
}
