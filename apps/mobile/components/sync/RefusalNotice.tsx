import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useRefusedWrite } from '@/hooks/sync';

interface RefusalNoticeProps {
  recordId: string;
}

export function RefusalNotice({ recordId }: RefusalNoticeProps): ReactElement {
  const reason = useRefusedWrite(recordId)?.refusal?.message;
  return (
    <Notice
      tone="danger"
      actions={[{ label: 'Resolver', onPress: () => router.navigate('/sync') }]}
      text={reason && `El servidor rechazó un cambio, que sigue guardado en este equipo. ${reason}`}
    />
  );
}
