import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { LinkCard } from '@/components/ui/LinkCard';
import { askToNotify, useNotificationPermission } from '@/hooks/push';

export function PermissionNotice(): ReactElement | null {
  const permission = useNotificationPermission();
  if (permission === 'undetermined')
    return (
      <LinkCard
        icon="alert"
        title="Activar las notificaciones"
        detail="Para saber de una alerta desde otra ventana"
        onPress={() => void askToNotify()}
      />
    );
  if (permission !== 'denied') return null;
  return (
    <AppText variant="small" muted>
      Este equipo bloquea las notificaciones. El número junto a «Alertas» indica las que están sin atender.
    </AppText>
  );
}
