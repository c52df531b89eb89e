import { signerIdFor, type Minutes } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { SignableScreen, useSignable } from '@/components/signing/SignableScreen';
import type { Action } from '@/components/ui/Button';
import { useUser } from '@/hooks/account';
import { useLocalRecord } from '@/hooks/records';
import { api } from '@/services/api';
import { MinutesDialog } from './MinutesDialog';

async function openOwnSigningPage(minutesId: string): Promise<void> {
  const { url } = await api.post<{ url: string }>(`/minutes/${minutesId}/own-link`);
  await Linking.openURL(url);
}

/** Offered to a signed-in titular whose signature is still missing. */
function useOwnSignatureAction(minutes: Minutes | undefined): Action | undefined {
  const user = useUser();
  const ownSeat = useLocalRecord('committees', minutes?.committeeId)?.members.find(({ userId }) => userId === user.id);
  if (!minutes || !ownSeat) return undefined;
  const isMissing = minutes.signers.some(({ id, signedAt }) => id === signerIdFor(minutes.id, ownSeat.id) && !signedAt);
  return isMissing
    ? { label: 'Firmar el acta', icon: 'sign', onPress: () => openOwnSigningPage(minutes.id) }
    : undefined;
}

export function MinutesScreen(): ReactElement {
  const opened = useSignable<Minutes>('minutes');
  const { record: minutes, open } = opened;
  const signAction = useOwnSignatureAction(minutes);
  const [editing, setEditing] = useState(false);
  return (
    <SignableScreen
      opened={opened}
      parent="/committees"
      primary={signAction}
      actions={[open && { label: 'Editar', icon: 'edit', onPress: () => setEditing(true) }]}
    >
      {minutes && editing && (
        <MinutesDialog meetingId={minutes.meetingId} minutes={minutes} onClose={() => setEditing(false)} />
      )}
    </SignableScreen>
  );
}
