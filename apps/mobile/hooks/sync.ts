import { counted } from '@treile/domain';
import type { Tone } from '@/constants/Colors';
import type { IconName } from '@/constants/Icons';
import { countChanges, kindOf } from '@/services/writes';
import { useConnection } from '@/stores/connection';
import { useQueue, type QueuedWrite } from '@/stores/queue';

export interface SyncStatus {
  icon: IconName;
  tone: Tone;
  text: string;
  pending: number;
  /** Routine sending takes a moment and raises no banner, which would move the list under the user's thumb. */
  needsBanner: boolean;
}

export function useSyncStatus(): SyncStatus {
  const online = useConnection((state) => state.online);
  const pending = useQueue((state) => countChanges(state.writes));
  const refused = useQueue((state) => state.writes.filter((write) => write.refusal).length);
  const stalled = useQueue((state) => state.failures > 0 && !state.sending);
  const saved = `${counted(pending, 'cambio guardado', 'cambios guardados')} en el equipo`;
  const banner = { pending, needsBanner: true };
  if (refused > 0)
    return {
      ...banner,
      icon: 'problem',
      tone: 'danger',
      text: `${counted(refused, 'envío rechazado', 'envíos rechazados')} · ${saved}`,
    };
  if (!online)
    return {
      ...banner,
      icon: 'offline',
      tone: 'warning',
      text: `Sin conexión · ${pending > 0 ? saved : 'Puede seguir trabajando'}`,
    };
  if (pending > 0 && stalled)
    return { ...banner, icon: 'retry', tone: 'warning', text: `Reintentando el envío · ${saved}` };
  if (pending > 0)
    return {
      pending,
      needsBanner: false,
      icon: 'upload',
      tone: 'info',
      text: `Enviando ${counted(pending, 'cambio')}`,
    };
  return { pending, needsBanner: false, icon: 'synced', tone: 'neutral', text: 'Sincronizado' };
}

export function useHasUnsentWork(recordId: string): boolean {
  return useQueue((state) => state.writes.some((write) => write.recordId === recordId));
}

/** True until the server has received the write that creates the record. */
export function useIsLocalOnly(recordId: string): boolean {
  return useQueue((state) => state.writes.some((write) => write.recordId === recordId && kindOf(write).creates));
}

export function useRefusedWrite(recordId: string): QueuedWrite | undefined {
  return useQueue((state) => state.writes.find((write) => write.recordId === recordId && write.refusal));
}
