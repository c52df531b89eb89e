import { findOwnPendingRequest, type Minutes } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { SignableScreen, useSignable } from '@/components/signing/SignableScreen';
import { useUser } from '@/hooks/account';
import { api } from '@/services/api';
import { sharing } from '@/services/sharing';
import { MinutesDialog } from './MinutesDialog';

async function openOwnSigningPage(minutesId: string): Promise<void> {
  const { url } = await api.post<{ url: string }>(`/minutes/${minutesId}/own-link`);
  await sharing.openLink(url);
}

export function MinutesScreen(): ReactElement {
  const opened = useSignable<Minutes>('minutes');
  const { record: minutes, open } = opened;
  const ownRequest = findOwnPendingRequest(minutes?.signers ?? [], useUser());
  const [editing, setEditing] = useState(false);
  return (
    <SignableScreen
      opened={opened}
      parent="/committees"
      primary={
        ownRequest && { label: 'Firmar el acta', icon: 'sign', onPress: () => openOwnSigningPage(ownRequest.targetId) }
      }
      actions={[open && { label: 'Editar', icon: 'edit', onPress: () => setEditing(true) }]}
    >
      {minutes && editing && (
        <MinutesDialog meetingId={minutes.meetingId} minutes={minutes} onClose={() => setEditing(false)} />
      )}
    </SignableScreen>
  );
}
