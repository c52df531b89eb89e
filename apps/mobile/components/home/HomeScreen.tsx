import type { Dashboard } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { exportAction } from '@/components/files/fileActions';
import { DueInspections } from '@/components/schedules/DueInspections';
import { HealthNotice } from '@/components/settings/HealthNotice';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { FilterPicker } from '@/components/ui/FilterPicker';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { StaleNote } from '@/components/ui/StaleNote';
import { Waiting } from '@/components/ui/Waiting';
import { useCompanyId } from '@/hooks/companies';
import { usePeriod } from '@/hooks/dashboard';
import { openPath } from '@/hooks/navigation';
import { useReading } from '@/hooks/readings';
import { AttentionSummary } from './AttentionSummary';
import { FigureCards } from './FigureCards';
import { FirstStepsCard } from './FirstStepsCard';
import { QuickEntryDialog } from './QuickEntryDialog';
import { TrendCard } from './TrendCard';

export function HomeScreen(): ReactElement {
  const [{ from, to, label }, picker] = usePeriod();
  const query = { companyId: useCompanyId(), from, to };
  const { value: dashboard, staleSince, ...loading } = useReading<Dashboard>('/dashboard', query);
  const [isEntryOpen, setEntryOpen] = useState(false);
  const hoursPath = picker.value ? `/hours-worked?period=${from.slice(0, 4)}` : '/hours-worked';
  return (
    <Screen
      title="Inicio"
      subtitle={label}
      actions={[
        exportAction('/dashboard/register', query, 'Registro legal'),
        exportAction('/dashboard/report', query, 'Informe PDF'),
      ]}
      primary={{ label: 'Registrar', icon: 'add', onPress: () => setEntryOpen(true) }}
    >
      <Page>
        <HealthNotice />
        <StaleNote since={staleSince} />
        <AttentionSummary />
        <FirstStepsCard />
        <Row wrap gap={0}>
          <FilterPicker {...picker} />
          <Column grow />
          <Button kind="plain" icon="clock" label="Horas y dotación" onPress={() => openPath(hoursPath)} />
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
      {isEntryOpen && <QuickEntryDialog onClose={() => setEntryOpen(false)} />}
    </Screen>
  );
}
