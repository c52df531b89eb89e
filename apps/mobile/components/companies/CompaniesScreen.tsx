import { counted, dotted, matchesSearch, type Company } from '@treile/domain';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { SearchBox } from '@/components/ui/SearchBox';
import { Touchable } from '@/components/ui/Touchable';
import { TwoLines } from '@/components/ui/TwoLines';
import { Waiting } from '@/components/ui/Waiting';
import { useCan } from '@/hooks/account';
import { listActiveSites, useCompanies, useCompanyId } from '@/hooks/companies';
import { enterCompany } from '@/hooks/navigation';
import { useReading } from '@/hooks/readings';
import { CompanyDialog } from './CompanyDialog';
import { CompanyLogo } from './CompanyLogo';

const SEARCHABLE_FROM = 7;

function describeCompany(company: Company): string {
  const siteNames = listActiveSites(company).map(({ name }) => name);
  return `${dotted(`RUT ${company.rut}`, counted(siteNames.length, 'centro'))}\n${siteNames.join(', ')}`.trim();
}

export function CompaniesScreen(): ReactElement {
  const companies = useCompanies();
  const currentId = useCompanyId();
  const waiting = useReading<Record<string, number>>('/attention/counts', {}, useCan('dashboard.read')).value ?? {};
  const [adding, setAdding] = useState(false);
  const [query, setQuery] = useState('');
  const add = useCan('companies.edit') && {
    label: 'Agregar empresa',
    icon: 'add' as const,
    onPress: () => setAdding(true),
  };
  const { items } = companies;
  const onlyCompanyId = items.length === 1 && !companies.loading ? items[0]?.id : undefined;
  useEffect(() => {
    if (!currentId && !adding && onlyCompanyId) enterCompany(onlyCompanyId);
  }, [currentId, adding, onlyCompanyId]);
  const hint = add
    ? 'Agregue la primera empresa con la que va a trabajar.'
    : 'Aún no participa en ninguna empresa. Pida a quien le invitó que le asigne su puesto en el comité.';
  return (
    <Screen
      title="Empresas"
      subtitle="Elija con cuál trabajar"
      parent={currentId ? '/' : undefined}
      primary={items.length > 0 && add}
    >
      <Page narrow>
        {items.length >= SEARCHABLE_FROM && (
          <SearchBox label="Buscar por nombre o RUT" value={query} onChange={setQuery} />
        )}
        {items.length === 0 &&
          (companies.loading || companies.error ? (
            <Waiting {...companies} />
          ) : (
            <Placeholder icon="company" text={hint} action={add} />
          ))}
        {items
          .filter(({ name, rut }) => matchesSearch(`${name} ${rut} ${rut.replaceAll('.', '')}`, query))
          .map((company) => (
            <Card key={company.id} style={styles.company}>
              <Touchable role="link" onPress={() => enterCompany(company.id)} style={styles.choice}>
                <CompanyLogo logoKey={company.logoKey} />
                <Column gap={4} grow>
                  <Row>
                    <TwoLines title={company.name} detail={describeCompany(company)} />
                  </Row>
                  <Row wrap>
                    {company.id === currentId && <Badge label="Actual" tone="info" />}
                    {company.id in waiting && (
                      <Badge label={counted(waiting[company.id] ?? 0, 'pendiente')} tone="warning" />
                    )}
                  </Row>
                </Column>
              </Touchable>
              <IconButton
                icon={add ? 'edit' : 'info'}
                label={`Datos y centros de ${company.name}`}
                onPress={() => router.push(`/companies/${company.id}`)}
              />
            </Card>
          ))}
      </Page>
      {adding && <CompanyDialog onSaved={({ id }) => enterCompany(id)} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  company: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: 4, overflow: 'hidden' },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingRight: 4 },
});
