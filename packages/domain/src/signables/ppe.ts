import { array, boolean, object, type InferType } from 'yup';
import { chileDay, formatDay, type Day, type Instant } from '../dates';
import { editOf, field } from '../fields';
import { abridge, counted, formatNumber } from '../text';
import type { OwnFields, SignableRecord, SignableRules } from './record';

export const ppeItemSchema = object({
  name: field.text().required('Escriba el nombre del elemento.'),
  certification: field.text(),
  replaceMonths: field.count(240).min(1).nullable(),
  sized: boolean(),
});
export const ppeItemEditSchema = editOf(ppeItemSchema);

/** An entry of the organization's catalogue. */
export interface PpeItem {
  id: string;
  name: string;
  certification: string;
  replaceMonths: number | null;
  sized: boolean;
  archivedAt: Instant | null;
}

const deliveredItemSchema = object({
  name: field.text().required(),
  qty: field.count(10_000).min(1).required(),
  size: field.text(20).default(''),
  certification: field.text().default(''),
  replaceMonths: field.count(240).min(1).nullable().default(null),
});
/** A copy of the catalogue's entry as it stood. */
export type DeliveredItem = InferType<typeof deliveredItemSchema>;

export interface PpeDelivery extends SignableRecord {
  workerId: string;
  items: DeliveredItem[];
  deliveredAt: Instant;
}

export const ppeEditSchema = object({
  items: array(deliveredItemSchema.required()).min(1, 'Elija al menos un elemento.').max(50),
  deliveredAt: field.instant(),
});
export const ppeCreateSchema = ppeEditSchema.shape({
  id: field.id(),
  workerId: field.id().required(),
  items: array(deliveredItemSchema.required()).min(1, 'Elija al menos un elemento.').max(50).required(),
});
export type PpeInput = InferType<typeof ppeCreateSchema>;

export interface PpeReplacement {
  id: string;
  workerId: string;
  workerName: string;
  name: string;
  dueOn: Day;
}

/** How many days ahead a replacement, a review or the end of a committee is announced. */
export const NOTICE_DAYS = 30;

export function sizesIn(items: DeliveredItem[]): Record<string, string> {
  return Object.fromEntries(items.filter(({ size }) => size).map(({ name, size }) => [name, size]));
}

export const ppeRules: SignableRules<OwnFields<PpeDelivery>, OwnFields<PpeDelivery>> = {
  title: 'Entrega de EPP',
  collection: 'ppe-deliveries',
  read: 'workers.read',
  edit: 'workers.edit',
  label: ({ items }) => abridge(items.map(({ name }) => name).join(', '), 150),
  facts: ({ workerId, items, deliveredAt }) => ({ workerId, items, deliveredAt }),
  statement: ({ workerId, items, deliveredAt }, nameOf) => ({
    title: 'Entrega de elementos de protección personal',
    facts: { Recibe: nameOf(workerId), Fecha: formatDay(chileDay(deliveredAt)) },
    sections: [
      {
        heading: 'Elementos entregados',
        table: [
          ['Elemento', 'Cantidad', 'Talla', 'Certificación', 'Reposición'],
          ...items.map(({ name, qty, size, certification, replaceMonths }) => [
            name,
            formatNumber(qty),
            size,
            certification,
            replaceMonths ? counted(replaceMonths, 'mes', 'meses') : '',
          ]),
        ],
      },
    ],
    declaration:
      'Declaro que recibí estos elementos sin costo, y me comprometo a usarlos y a avisar cuando se deterioren.',
  }),
};
