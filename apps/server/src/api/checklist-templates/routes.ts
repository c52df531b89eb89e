import { listQuerySchema, templateCreateSchema } from '@treile/domain';
import { ChecklistTemplates } from '../../database/models';
import { read, write } from '../../http/endpoint';
import { createRecord } from '../../services/records';
import type { ApiModule } from '../module';
import { listTemplates, readTemplate, usableTemplates } from './queries';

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
      run: async (call, { input }) => (await createRecord(call, 'checklist_template', ChecklistTemplates, input)).id,
      reply: readTemplate,
    }),
  ],
  readers: { checklist_template: 'audits.read' },
  fieldPack: { 'checklist-templates': { permission: 'audits.read', load: usableTemplates } },
};
