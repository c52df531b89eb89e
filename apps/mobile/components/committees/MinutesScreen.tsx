import type { Minutes } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { SignableScreen, useSignable } from '@/components/signing/SignableScreen';
import { MinutesDialog } from './MinutesDialog';

export function MinutesScreen(): ReactElement {
  const opened = useSignable<Minutes>('minutes');
  const { record: minutes, open } = opened;
  const [editing, setEditing] = useState(false);
  return (
    <SignableScreen
      opened={opened}
      parent="/committees"
      actions={[open && { label: 'Editar', icon: 'edit', onPress: () => setEditing(true) }]}
    >
      {minutes && editing && (
        <MinutesDialog meetingId={minutes.meetingId} minutes={minutes} onClose={() => setEditing(false)} />
      )}
    </SignableScreen>
  );
}
