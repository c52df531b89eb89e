import type { RiskNotice } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { SignableScreen, useSignable } from '@/components/signing/SignableScreen';
import { NoticeEditDialog } from './NoticeEditDialog';

export function NoticeScreen(): ReactElement {
  const opened = useSignable<RiskNotice>('risk_notice');
  const [editing, setEditing] = useState(false);
  return (
    <SignableScreen
      opened={opened}
      parent="/risk-notices"
      actions={[opened.open && { label: 'Editar', icon: 'edit', onPress: () => setEditing(true) }]}
    >
      {editing && opened.record && <NoticeEditDialog notice={opened.record} onClose={() => setEditing(false)} />}
    </SignableScreen>
  );
}
