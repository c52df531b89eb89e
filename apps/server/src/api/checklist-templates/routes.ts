import { listQuerySchema, templateCreateSchema, type TemplateInput } from '@treile/domain';
import { ChecklistTemplates } from '../../database/models';
import { read, write, type Arguments } from '../../http/endpoint';
import type { WriteCall } from '../../services/context';
import { problems } from '../../services/problem';
import { createRecord } from '../../services/records';
import type { ApiModule } from '../module';
import { builtInTemplates } from './built-in';
import { listTemplates, readTemplate, usableTemplates } from './queries';

async function createTemplate(call: WriteCall, { input }: Arguments<TemplateInput>): Promise<string> {
  if (builtInTemplates.some(({ id }) => id === input.id)) throw problems.duplicate();
  return (await createRecord(call, 'checklist_template', ChecklistTemplates, input)).id;
}

export const checklistTemplates: ApiModule = {
  routes: [
    read({ path: '/checklist-templates', permission: 'audits.read', schema: listQuerySchema, run: listTemplates }),
    read({ path: '/checklist-templates/:id', permission: 'audits.read', run: readTemplate }),
    write({
      method: 'post',
      path: '/checklist-templates',
      permission: 'audits.edit',
      schema: templateCreateSchema,
      status: 201,
      run: createTemplate,
      reply: readTemplate,
    }),
  ],
  readers: { checklist_template: 'audits.read' },
  fieldPack: { 'checklist-templates': { permission: 'audits.read', load: usableTemplates } },
};
