import { chileDay, formatDay, formatInstant, type Health } from '@treile/domain';
import type { ReactElement } from 'react';
import { ArchiveList } from '@/components/archives/ArchiveList';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useRead } from '@/hooks/records';
import { sendOnline } from '@/services/saveOnline';
import { HealthNotice } from './HealthNotice';
import { IntegrityCard } from './IntegrityCard';

const EXPORTS = '/data-exports';

export function SafekeepingScreen(): ReactElement {
  const { data: health } = useRead<Health>('/health');
  return (
    <Screen title="Respaldo e integridad" parent="/settings">
      <Page narrow>
        <HealthNotice />
        {health && (
          <Card>
            <Facts
              columns={2}
              facts={{
                'Último respaldo': health.backup.lastAt ? formatInstant(health.backup.lastAt) : 'Aún no se hace',
                'Sello vigente hasta': formatDay(chileDay(health.seal.expiresAt)),
              }}
            />
          </Card>
        )}
        <Section title="Integridad">
          <IntegrityCard />
        </Section>
        <Section title="Sus datos">
          <Card roomy>
            <AppText>
              Un zip con todos los registros y archivos de la organización. Quedan fuera las alertas médicas que no van
              dirigidas a los administradores.
            </AppText>
            <Row>
              <Button
                kind="outlined"
                icon="download"
                label="Exportar todo"
                onPress={() => sendOnline('post', EXPORTS)}
              />
            </Row>
          </Card>
          <ArchiveList path={EXPORTS} />
        </Section>
      </Page>
    </Screen>
  );
}
