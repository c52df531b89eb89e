import { boolean, object, type InferType } from 'yup';
import { field } from './fields';
import { limits } from './limits';

export const apiHeaders = {
  /** On every reply, so that a device can tell the API from a Wi-Fi login page. */
  marker: 'x-treile-api',
  idempotencyKey: 'idempotency-key',
  /** When the user did it, which may be days before it is sent. */
  deviceTime: 'x-device-time',
} as const;

export interface ProblemBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const listQuerySchema = object({
  companyId: field.id(),
  q: field.text(),
  /** A sort key of the list, with a leading minus for descending order. */
  sort: field.text(40),
  archived: boolean(),
  cursor: field.text(4000),
  limit: field.count(limits.maxPageSize).min(1),
});
export type ListQuery = InferType<typeof listQuerySchema>;

export const companyQuerySchema = object({ companyId: field.id().required() });

export const archiveSchema = object({ archived: boolean().default(true) });
