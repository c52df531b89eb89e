import type { WitnessStatement } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { SignableScreen, useSignable } from '@/components/signing/SignableScreen';
import { WitnessDialog } from './WitnessDialog';

export function WitnessScreen(): ReactElement {
  const opened = useSignable<WitnessStatement>('witness_statement');
  const { record, open } = opened;
  const [editing, setEditing] = useState(false);
  return (
    <SignableScreen
      opened={opened}
      parent={record ? `/accidents/${record.accidentId}` : '/accidents'}
      menu={[open && { label: 'Corregir', icon: 'edit', onPress: () => setEditing(true) }]}
    >
      {editing && record && <WitnessDialog statement={record} onClose={() => setEditing(false)} />}
    </SignableScreen>
  );
}
