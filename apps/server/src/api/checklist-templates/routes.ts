import {
  archiveSchema,
  listQuerySchema,
  templateCreateSchema,
  templateEditSchema,
  type TemplateInput,
} from '@treile/domain';
import { ChecklistTemplates } from '../../database/models';
import { read, write, type Arguments } from '../../http/endpoint';
import type { WriteCall } from '../../services/context';
import { problems } from '../../services/problem';
import { archiving, createRecord, lockOwned, updateRecord } from '../../services/records';
import { assertNotScheduled } from '../inspection-schedules/assertNotScheduled';
import type { ApiModule } from '../module';
import { builtInTemplates } from './built-in';
import { listTemplates, readTemplate, usableTemplates } from './queries';

async function createTemplate(call: WriteCall, { input }: Arguments<TemplateInput>): Promise<string> {
  if (builtInTemplates.some(({ id }) => id === input.id)) throw problems.duplicate();
  return (await createRecord(call, 'checklist_template', ChecklistTemplates, input)).id;
}

async function editTemplate(call: WriteCall, { id, input }: Arguments<Partial<TemplateInput>>): Promise<void> {
  await updateRecord(call, 'checklist_template', await lockOwned(call, ChecklistTemplates, id), input);
}

/** A template is never deleted: a device may have started an audit from it offline. */
async function archiveTemplate(call: WriteCall, args: Arguments<{ archived: boolean }>): Promise<void> {
  if (args.input.archived)
    await assertNotScheduled(
      call,
      { templateId: args.id },
      'Una inspección programada usa esta lista. Termínela o cámbiele la lista primero.',
    );
  await archiving('checklist_template', ChecklistTemplates)(call, args);
}

const editing = { permission: 'audits.edit', reply: readTemplate } as const;

export const checklistTemplates: ApiModule = {
  routes: [
    read({ path: '/checklist-templates', permission: 'audits.read', schema: listQuerySchema, run: listTemplates }),
    read({ path: '/checklist-templates/:id', permission: 'audits.read', run: readTemplate }),
    write({
      method: 'post',
      path: '/checklist-templates',
      ...editing,
      schema: templateCreateSchema,
      status: 201,
      run: createTemplate,
    }),
    write({
      ...editing,
      method: 'patch',
      path: '/checklist-templates/:id',
      schema: templateEditSchema,
      run: editTemplate,
    }),
    write({
      ...editing,
      method: 'post',
      path: '/checklist-templates/:id/archive',
      schema: archiveSchema,
      run: archiveTemplate,
    }),
  ],
  readers: { checklist_template: 'audits.read' },
  fieldPack: { 'checklist-templates': { permission: 'audits.read', load: usableTemplates } },
};
