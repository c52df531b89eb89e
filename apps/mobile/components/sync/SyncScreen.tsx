import { formatInstant } from '@treile/domain';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { TwoLines } from '@/components/ui/TwoLines';
import { useSyncStatus } from '@/hooks/sync';
import { sendable } from '@/services/queue/sender';
import { syncNow } from '@/services/sync';
import { useQueue } from '@/stores/queue';
import { useSession } from '@/stores/session';
import { WriteCard } from './WriteCard';

export function SyncScreen(): ReactElement {
  const writes = useQueue((state) => state.writes);
  const syncedAt = useSession((state) => state.syncedAt);
  const { icon, tone, text } = useSyncStatus();
  const going = sendable(writes);
  const groups = {
    'Necesitan su decisión': writes.filter((write) => !going.includes(write)),
    'Por enviar, en este orden': going,
  };
  return (
    <Screen title="Sincronización" parent="/" primary={{ label: 'Enviar ahora', icon: 'upload', onPress: syncNow }}>
      <Page narrow>
        <Card>
          <Row gap={12}>
            <Icon name={icon} tone={tone} size={28} />
            <TwoLines
              title={text}
              detail={
                syncedAt ? `Última sincronización: ${formatInstant(syncedAt)}` : 'Este equipo aún no se sincroniza.'
              }
            />
          </Row>
        </Card>
        {writes.length === 0 && <Placeholder icon="synced" text="Todo su trabajo está en el servidor." />}
        {Object.entries(groups).map(
          ([title, group]) =>
            group.length > 0 && (
              <Section key={title} title={title}>
                {group.map((write) => (
                  <WriteCard key={write.id} write={write} place={going.indexOf(write)} />
                ))}
              </Section>
            ),
        )}
      </Page>
    </Screen>
  );
}
