import {
  abridge,
  accidentKindLabels,
  accidentLabel,
  accidentStateLabels,
  chileDay,
  formatDay,
  formatNumber,
  type AccidentSummary,
} from '@treile/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { archivedFilter, FilterBar, type Filter } from '@/components/ui/FilterBar';
import { RecordList } from '@/components/ui/RecordList';
import { Row } from '@/components/ui/Row';
import type { TableColumn } from '@/components/ui/TableRow';
import { TwoLines } from '@/components/ui/TwoLines';
import { optionsOf } from '@/components/ui/options';
import { useAccidents } from '@/hooks/accidents';
import { useCan } from '@/hooks/account';
import { isBlank, useUrlFilters } from '@/hooks/lists';
import { AccidentBadges } from './AccidentBadges';
import { AccidentDialog } from './AccidentDialog';

const filters: Filter[] = [
  { name: 'kind', label: 'Tipo', all: 'Todos los tipos', options: optionsOf(accidentKindLabels) },
  { name: 'state', label: 'Estado', all: 'Todos los estados', options: optionsOf(accidentStateLabels) },
  archivedFilter,
];

const who = ({ workerName, description }: AccidentSummary): ReactElement => (
  <TwoLines title={workerName || 'Sin lesionados'} detail={abridge(description, 120)} />
);

const columns: TableColumn<AccidentSummary>[] = [
  { title: 'Persona', flex: 3, cell: who },
  { title: 'Tipo', width: 190, cell: ({ kind }) => accidentKindLabels[kind] },
  { title: 'Fecha', width: 120, sort: 'date', cell: ({ occurredAt }) => formatDay(chileDay(occurredAt)) },
  { title: 'Días perdidos', width: 120, cell: ({ lostDays }) => formatNumber(lostDays) },
  { title: 'Estado', flex: 2, cell: (accident) => <AccidentBadges accident={accident} /> },
];

const card = (accident: AccidentSummary): ReactElement => (
  <>
    <AppText variant="small" muted>
      {accidentLabel(accident)}
    </AppText>
    <Row>{who(accident)}</Row>
    <AccidentBadges accident={accident} />
  </>
);

export function AccidentsScreen(): ReactElement {
  const [chosen] = useUrlFilters();
  const accidents = useAccidents(chosen);
  const [reporting, setReporting] = useState(false);
  const report = useCan('investigations.edit') && {
    label: 'Reportar accidente',
    icon: 'add' as const,
    onPress: () => setReporting(true),
  };
  return (
    <Screen title="Accidentes" primary={!isBlank(accidents, chosen) && report}>
      <FilterBar searchLabel="Buscar por persona o descripción" filters={filters} />
      <RecordList
        list={accidents}
        columns={columns}
        card={card}
        onOpen={({ id }) => router.push(`/accidents/${id}`)}
        empty={{
          icon: 'accident',
          text: 'Aquí se reportan e investigan accidentes, incidentes y enfermedades.',
          action: report,
        }}
      />
      {reporting && <AccidentDialog onClose={() => setReporting(false)} />}
    </Screen>
  );
}
