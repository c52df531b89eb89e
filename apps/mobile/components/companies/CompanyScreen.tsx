import { formatNumber, type Site } from '@treile/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { TimelineCard } from '@/components/timeline/TimelineCard';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { LinkCard } from '@/components/ui/LinkCard';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useCan } from '@/hooks/account';
import { listActiveSites } from '@/hooks/companies';
import { useRecord } from '@/hooks/records';
import { CompanyDialog } from './CompanyDialog';
import { CompanyLogo } from './CompanyLogo';
import { SiteDialog } from './SiteDialog';

export function CompanyScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: company, ...loading } = useRecord('companies', id);
  const mayEdit = useCan('companies.edit');
  const [dialog, setDialog] = useState<'company' | { site?: Site }>();
  if (!company) return <WaitingScreen title="Empresa" parent="/companies" {...loading} />;
  const close = (): void => setDialog(undefined);

  return (
    <Screen
      title="Empresa"
      parent="/companies"
      primary={mayEdit && { label: 'Editar empresa', icon: 'edit', onPress: () => setDialog('company') }}
    >
      <Page aside={<TimelineCard entityId={id} />}>
        <Card roomy>
          <Row gap={12}>
            <CompanyLogo logoKey={company.logoKey} />
            <AppText variant="heading" grow>
              {company.name}
            </AppText>
          </Row>
          <Facts
            facts={{ RUT: company.rut, Trabajadores: formatNumber(company.workerCount), Rubro: company.industry }}
          />
        </Card>
        <Section
          title="Centros de trabajo"
          action={mayEdit && { label: 'Agregar centro', icon: 'add', onPress: () => setDialog({}) }}
        >
          {company.sites.length === 0 && (
            <AppText muted>Agregue las plantas, faenas u obras donde trabaja esta empresa.</AppText>
          )}
          {[...listActiveSites(company), ...company.sites.filter((site) => site.archivedAt)].map((site) => (
            <LinkCard
              key={site.id}
              title={site.name}
              detail={site.region}
              onPress={mayEdit ? () => setDialog({ site }) : undefined}
            >
              {site.archivedAt && <Badge label="Archivado" icon="archive" tone="neutral" />}
            </LinkCard>
          ))}
        </Section>
      </Page>
      {dialog === 'company' && <CompanyDialog company={company} onClose={close} />}
      {typeof dialog === 'object' && <SiteDialog company={company} site={dialog.site} onClose={close} />}
    </Screen>
  );
}
