import { dotted, formatDay, formatNumber, REQUIRED_TRAINING_HOURS, type TrainingStanding } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/Badge';
import { FilterBar, type Filter } from '@/components/ui/FilterBar';
import { RecordList } from '@/components/ui/RecordList';
import { Row } from '@/components/ui/Row';
import type { TableColumn } from '@/components/ui/TableRow';
import { TwoLines } from '@/components/ui/TwoLines';
import { useCompanyId } from '@/hooks/companies';
import { usePages, useUrlFilters } from '@/hooks/lists';
import { openModule } from '@/hooks/navigation';

const gapFilter: Filter = {
  name: 'lacks',
  label: 'Qué les falta',
  all: 'Las 8 horas en 24 meses',
  options: [{ value: 'session', label: 'Una capacitación en 12 meses' }],
};

const hoursOf = ({ signedHours }: TrainingStanding): string =>
  `${formatNumber(Math.floor(signedHours * 10) / 10)} de ${REQUIRED_TRAINING_HOURS} horas`;
const lastOf = ({ lastTrainedOn }: TrainingStanding): string =>
  lastTrainedOn ? formatDay(lastTrainedOn) : 'Ninguna en 24 meses';

const columns: TableColumn<TrainingStanding>[] = [
  {
    title: 'Persona',
    flex: 3,
    sort: 'name',
    cell: ({ name, position }) => <TwoLines title={name} detail={position} />,
  },
  { title: 'Horas firmadas', cell: hoursOf },
  { title: 'Última capacitación', cell: lastOf },
];

export function TrainingGapsScreen(): ReactElement {
  const [filters] = useUrlFilters();
  const gaps = usePages<TrainingStanding>('/training-gaps', { ...filters, companyId: useCompanyId() });
  return (
    <Screen
      title="Por capacitar"
      subtitle={filters.lacks ? 'Sin capacitación en 12 meses' : 'Sin 8 horas firmadas en 24 meses'}
      parent="/"
      actions={[{ label: 'Ver capacitaciones', icon: 'training', onPress: () => openModule('/training-sessions') }]}
    >
      <FilterBar searchLabel="Buscar persona" filters={[gapFilter]} />
      <RecordList
        list={gaps}
        columns={columns}
        card={(person) => (
          <Row>
            <TwoLines title={person.name} detail={dotted(person.position, lastOf(person))} />
            <Badge label={hoursOf(person)} />
          </Row>
        )}
        onOpen={({ id }) => router.push(`/workers/${id}`)}
        empty={{ icon: 'training', text: 'A nadie de la nómina le faltan horas.' }}
      />
    </Screen>
  );
}
