import { dotted, type Worker } from '@treile/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSiteFilter } from '@/components/companies/useSiteFilter';
import { Screen } from '@/components/shell/Screen';
import type { Action } from '@/components/ui/Button';
import { FilterBar, type Filter } from '@/components/ui/FilterBar';
import { RecordList } from '@/components/ui/RecordList';
import { Row } from '@/components/ui/Row';
import type { TableColumn } from '@/components/ui/TableRow';
import { TwoLines } from '@/components/ui/TwoLines';
import { useNames } from '@/hooks/companies';
import { usePendingFirstDayTurns } from '@/hooks/firstDay';
import { isBlank, useUrlFilters } from '@/hooks/lists';
import { useWorkers } from '@/hooks/workers';
import { FirstDayDialog } from './FirstDayDialog';
import { WorkerDialog } from './WorkerDialog';

const stateFilter: Filter = {
  name: 'active',
  label: 'Estado',
  all: 'Activos',
  options: [{ value: 'false', label: 'Inactivos' }],
};
const importRoster = {
  label: 'Importar nómina',
  icon: 'import' as const,
  onPress: () => router.push('/import/workers'),
};

export function WorkersScreen(): ReactElement {
  const [filters] = useUrlFilters();
  const workers = useWorkers(filters);
  const nameOf = useNames();
  const [dialog, setDialog] = useState<'add' | 'firstDay'>();
  const resumingWorkerIds = usePendingFirstDayTurns()
    .filter(({ kind }) => kind === 'training_session')
    .map(({ workerId }) => workerId);
  const close = (): void => setDialog(undefined);
  const add: Action = { label: 'Agregar persona', icon: 'add', onPress: () => setDialog('add') };
  const columns: TableColumn<Worker>[] = [
    { title: 'Nombre', flex: 2, sort: 'name', cell: ({ name }) => <TwoLines title={name} /> },
    { title: 'RUT', width: 140, sort: 'rut', cell: ({ rut }) => rut },
    { title: 'Cargo', flex: 1.5, sort: 'position', cell: ({ position }) => position || '—' },
    { title: 'Centro de trabajo', flex: 1.5, cell: ({ siteId }) => nameOf(siteId ?? '') },
  ];
  return (
    <Screen
      title="Trabajadores"
      actions={
        isBlank(workers, filters)
          ? []
          : [importRoster, { label: 'Primer día', icon: 'sign', onPress: () => setDialog('firstDay') }]
      }
      primary={!isBlank(workers, filters) && add}
    >
      <FilterBar searchLabel="Buscar por nombre, RUT o cargo" filters={[useSiteFilter(), stateFilter]} />
      <RecordList
        list={workers}
        columns={columns}
        card={({ name, rut, position, siteId }) => (
          <Row>
            <TwoLines title={name} detail={dotted(rut, position, siteId && nameOf(siteId))} />
          </Row>
        )}
        onOpen={({ id }) => router.push(`/workers/${id}`)}
        empty={{
          icon: 'worker',
          text: 'Cargue la nómina desde Excel o desde su sistema de remuneraciones.',
          action: importRoster,
          secondaryAction: add,
        }}
      />
      {dialog === 'add' && <WorkerDialog onClose={close} />}
      {dialog === 'firstDay' && <FirstDayDialog workerIds={resumingWorkerIds} onClose={close} />}
    </Screen>
  );
}
