import type { Dashboard } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { NewAuditDialog } from '@/components/audits/NewAuditDialog';
import { SiteDialog } from '@/components/companies/SiteDialog';
import { exportAction } from '@/components/files/fileActions';
import { DueInspections } from '@/components/schedules/DueInspections';
import { HealthNotice } from '@/components/settings/HealthNotice';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { FilterPicker } from '@/components/ui/FilterPicker';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { StaleNote } from '@/components/ui/StaleNote';
import { Waiting } from '@/components/ui/Waiting';
import { useCan } from '@/hooks/account';
import { useCompany, useCompanyId } from '@/hooks/companies';
import { usePeriod } from '@/hooks/dashboard';
import { openPath } from '@/hooks/navigation';
import { useReading } from '@/hooks/readings';
import { AttentionSummary } from './AttentionSummary';
import { FigureCards } from './FigureCards';
import { TrendCard } from './TrendCard';

export function HomeScreen(): ReactElement {
  const [{ from, to, label }, picker] = usePeriod();
  const query = { companyId: useCompanyId(), from, to };
  const { value: dashboard, staleSince, ...loading } = useReading<Dashboard>('/dashboard', query);
  const company = useCompany();
  const mayAudit = useCan('audits.edit');
  const [dialog, setDialog] = useState<'audit' | 'site'>();
  const close = (): void => setDialog(undefined);
  const hoursPath = picker.value ? `/hours-worked?period=${from.slice(0, 4)}` : '/hours-worked';
  return (
    <Screen
      title="Inicio"
      subtitle={label}
      actions={[exportAction('/dashboard/report', query, 'Informe PDF')]}
      primary={mayAudit && { label: 'Nueva auditoría', icon: 'add', onPress: () => setDialog('audit') }}
    >
      <Page>
        {mayAudit && company?.sites.length === 0 && (
          <Notice
            text="Para empezar, indique dónde trabaja esta empresa."
            actions={[{ label: 'Agregar centro de trabajo', icon: 'add', onPress: () => setDialog('site') }]}
          />
        )}
        <HealthNotice />
        <StaleNote since={staleSince} />
        <AttentionSummary />
        <Row wrap gap={0}>
          <FilterPicker {...picker} />
          <Column grow />
          <Button kind="plain" label="Horas" onPress={() => openPath(hoursPath)} />
          <Button kind="plain" {...exportAction('/dashboard/register', query, 'Registro legal')} />
        </Row>
        {dashboard ? (
          <>
            <FigureCards dashboard={dashboard} hoursPath={hoursPath} />
            <TrendCard trend={dashboard.trend} />
          </>
        ) : (
          <Waiting {...loading} />
        )}
        <DueInspections most={5} />
      </Page>
      {dialog === 'audit' && <NewAuditDialog onClose={close} />}
      {dialog === 'site' && company && <SiteDialog company={company} onClose={close} />}
    </Screen>
  );
}
