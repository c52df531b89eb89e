import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { drafts } from '@/services/drafts';
import { holdImage, takeInterruptedPick, type PhotoPlace } from '@/services/photos';
import { toast } from '@/services/toast';
import { changePhotos } from './audits';

async function deliver(place: PhotoPlace, photoKey: string): Promise<void> {
  if ('auditId' in place) return changePhotos(place.auditId, place.itemId, (keys) => [...keys, photoKey]);
  const values = await drafts.read<Record<string, string[]>>(place.draft);
  await drafts.write(place.draft, { ...values, [place.field]: [...(values?.[place.field] ?? []), photoKey] });
}

async function recoverPhotos(): Promise<void> {
  const pick = await takeInterruptedPick();
  if (!pick) return;
  for (const uri of pick.uris) await deliver(pick.place, await holdImage(uri));
  router.navigate(pick.screen as Href);
  toast.success('El teléfono cerró Treile mientras usaba la cámara. La foto quedó guardada.');
}

/** Android may close the app to make room for the camera. The photo then goes where it was meant to, at the next start. */
export function useInterruptedPhoto(): void {
  useEffect(() => void recoverPhotos().catch(toast.failure), []);
}
