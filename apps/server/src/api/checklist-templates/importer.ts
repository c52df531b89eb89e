import { randomUUID } from 'node:crypto';
import type { ChecklistRow } from '@treile/domain/reading';
import { ChecklistTemplates } from '../../database/models';
import { createRecord } from '../../services/records';
import type { Importer } from '../imports/importer';

export const checklistImporter: Importer<ChecklistRow> = {
  permission: 'audits.edit',
  async commit(call, _companyId, { rows, mapping: { name = '' } }) {
    const items = rows.map(({ section, text, reference }) => ({ id: randomUUID(), section, text, reference }));
    const { id } = await createRecord(call, 'checklist_template', ChecklistTemplates, { type: 'custom', name, items });
    return { added: items.length, recordId: id };
  },
};
