import type { Instant } from '@treile/domain';
import { archiveOnline } from '@/services/saveOnline';
import { toast } from '@/services/toast';
import type { Collection } from '@/stores/records';
import type { Action } from './Button';

export function archiveAction(
  collection: Collection,
  { id, archivedAt }: { id: string; archivedAt: Instant | null },
): Action {
  return {
    label: archivedAt ? 'Desarchivar' : 'Archivar',
    icon: 'archive',
    async onPress() {
      await archiveOnline(collection, id, !archivedAt);
      toast.success(
        archivedAt ? 'El registro volvió a la lista.' : 'Registro archivado. Lo encontrará con el filtro Archivo.',
      );
    },
  };
}
