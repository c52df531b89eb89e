import { can, type EntityType } from '@treile/domain';
import type { Call, Reader } from './context';
import { ifNotFound } from './problem';

/** The record must already be known to belong to the caller's organization. A kind with no reader is closed to all. */
export async function mayRead(call: Call, entityType: EntityType, entityId: string): Promise<boolean> {
  const reader = call.services.catalog.readers[entityType];
  if (!reader) return false;
  return typeof reader === 'string' ? can(call.user.role, reader) : reader(call, entityId);
}

/** A reader made from a module's own lookup: whoever can find the record may read it. */
export function whoeverFinds(find: (call: Call, id: string) => Promise<unknown>): Reader {
  return async (call, id) => (await find(call, id).catch(ifNotFound(null))) !== null;
}
