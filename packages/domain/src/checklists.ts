import { array, object, type InferType } from 'yup';
import type { Instant } from './dates';
import { editOf, field, hasNoRepeats } from './fields';
import { limits } from './limits';
import { memoizeValidation } from './memoizeValidation';
import { formatNumber } from './text';

export const auditTypeLabels = {
  ds44: 'DS 44',
  ocs: 'OCS',
  general: 'General',
  machinery: 'Maquinaria',
  risk_control: 'Control de riesgos',
  '5s': '5S',
  custom: 'Personalizada',
} as const;
export type AuditType = keyof typeof auditTypeLabels;

export const QUICK_ROUND_TEMPLATE_ID = '6f0c1b52-8a7d-4e39-b5c4-2d91e7a3f408';

export const checklistItemSchema = object({
  id: field.text(64).required(),
  section: field.text().default(''),
  text: field.text(1000).required('Escriba qué se debe verificar.'),
  reference: field.text().nullable().default(null),
});
export type ChecklistItem = InferType<typeof checklistItemSchema>;

export const checklistItemsSchema = array(memoizeValidation(checklistItemSchema.required()))
  .min(1, 'Agregue al menos un ítem.')
  .max(limits.templateItems, `Una lista puede tener hasta ${formatNumber(limits.templateItems)} ítems.`)
  .test('distinct', 'Hay ítems con el mismo identificador.', (items) => hasNoRepeats(items, (item) => item.id));

export const templateFormSchema = object({
  name: field.text().required('Escriba el nombre de la lista.'),
  items: checklistItemsSchema.required(),
});
export const templateCreateSchema = templateFormSchema.shape({
  id: field.id(),
  type: field.choice(auditTypeLabels).default('custom'),
});
export const templateEditSchema = editOf(templateFormSchema);
export type TemplateInput = InferType<typeof templateCreateSchema>;

export interface ChecklistTemplate {
  id: string;
  type: AuditType;
  name: string;
  items: ChecklistItem[];
  builtIn: boolean;
  archivedAt: Instant | null;
}
