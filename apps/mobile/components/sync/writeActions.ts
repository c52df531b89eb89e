import { counted } from '@treile/domain';
import { router, type Href } from 'expo-router';
import type { Action } from '@/components/ui/Button';
import { auditRescue } from '@/hooks/auditRescue';
import { confirm } from '@/services/confirm';
import { dependentsOf, discard, signaturesAfter } from '@/services/queue/resolve';
import { countChanges, kindOf } from '@/services/writes';
import type { QueuedWrite } from '@/stores/queue';

async function openToFix(write: QueuedWrite): Promise<void> {
  const signatures = signaturesAfter(write);
  if (signatures.length > 0) {
    const message =
      'Lo que se firmó no se puede cambiar. Para corregirlo, la firma que aún no se envía se quita y hay que firmar de nuevo.';
    if (!(await confirm({ title: '¿Quitar la firma para corregir?', message, accept: 'Quitar y corregir' }))) return;
    await discard(signatures);
  }
  router.push(`/${kindOf(write).collection}/${write.recordId}` as Href);
}

export function fixAction(write: QueuedWrite): Action {
  const rescue = auditRescue(write);
  return rescue
    ? { label: rescue.label, onPress: async () => router.push(`/audits/${await rescue.run()}`) }
    : { label: 'Corregir', onPress: () => openToFix(write) };
}

export function discardAction(write: QueuedWrite): Action {
  const onPress = async (): Promise<void> => {
    const dependents = dependentsOf(write);
    const others =
      dependents.length > 0
        ? `, junto con ${counted(countChanges(dependents), 'cambio que depende', 'cambios que dependen')} de él`
        : '';
    const message = `Se borrará de este equipo con sus fotos${others}. No se puede deshacer.`;
    if (await confirm({ title: '¿Descartar este envío?', message, accept: 'Sí, descartar', destructive: true }))
      await discard([write, ...dependents]);
  };
  return { label: 'Descartar', destructive: true, onPress };
}
