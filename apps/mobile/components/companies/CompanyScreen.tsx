import { formatNumber, type Site } from '@treile/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { TimelineCard } from '@/components/timeline/TimelineCard';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Facts } from '@/components/ui/Facts';
import { Icon } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { TwoLines } from '@/components/ui/TwoLines';
import { Waiting } from '@/components/ui/Waiting';
import { useCan } from '@/hooks/account';
import { useRecord } from '@/hooks/records';
import { CompanyDialog } from './CompanyDialog';
import { CompanyLogo } from './CompanyLogo';
import { SiteDialog } from './SiteDialog';

export function CompanyScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: company, ...loading } = useRecord('companies', id);
  const mayEdit = useCan('companies.edit') && company !== undefined;
  const [editing, setEditing] = useState<'company' | { site?: Site }>();
  const close = (): void => setEditing(undefined);
  return (
    <Screen
      title={company?.name ?? 'Empresa'}
      parent="/companies"
      actions={[mayEdit && { label: 'Editar empresa', icon: 'edit', onPress: () => setEditing('company') }]}
      primary={mayEdit && { label: 'Agregar centro', icon: 'add', onPress: () => setEditing({}) }}
    >
      {company ? (
        <Page aside={<TimelineCard entityId={id} />}>
          <Card>
            <Row top gap={16}>
              <CompanyLogo logoKey={company.logoKey} />
              <Column grow>
                <Facts
                  facts={{ RUT: company.rut, Trabajadores: formatNumber(company.workerCount), Rubro: company.industry }}
                />
              </Column>
            </Row>
          </Card>
          <Section title="Centros de trabajo">
            {company.sites.length === 0 && (
              <AppText muted>Agregue las plantas, faenas u obras donde trabaja esta empresa.</AppText>
            )}
            {company.sites.map((site) => (
              <Card key={site.id} onPress={mayEdit ? () => setEditing({ site }) : undefined}>
                <Row>
                  <TwoLines title={site.name} detail={site.region} />
                  {mayEdit && <Icon name="edit" />}
                </Row>
              </Card>
            ))}
          </Section>
          {editing === 'company' && <CompanyDialog company={company} onClose={close} />}
          {typeof editing === 'object' && <SiteDialog company={company} site={editing.site} onClose={close} />}
        </Page>
      ) : (
        <Waiting {...loading} />
      )}
    </Screen>
  );
}
