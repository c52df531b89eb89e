import { findingGroupLabels, findingStateLabels, formatDay, severityLabels, type Finding } from '@treile/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSiteFilter } from '@/components/companies/useSiteFilter';
import { exportAction } from '@/components/files/fileActions';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/Badge';
import { FilterBar, type Filter } from '@/components/ui/FilterBar';
import { FilterToggle } from '@/components/ui/FilterToggle';
import { RecordList } from '@/components/ui/RecordList';
import type { TableColumn } from '@/components/ui/TableRow';
import { TwoLines } from '@/components/ui/TwoLines';
import { namedOptions, optionsOf } from '@/components/ui/options';
import { severityTones } from '@/constants/Tones';
import { useCan, useUser } from '@/hooks/account';
import { useActivePeople, useCompanyId, useNames } from '@/hooks/companies';
import { useFindings } from '@/hooks/findings';
import { isBlank, useUrlFilters } from '@/hooks/lists';
import { FindingCard } from './FindingCard';
import { FindingStateBadge } from './FindingStateBadge';
import { ObservationDialog } from './ObservationDialog';

const stateFilter: Filter = {
  name: 'state',
  label: 'Estado',
  all: 'Todos los estados',
  options: optionsOf({ pending: 'Sin cerrar', ...findingStateLabels }),
};
const severityFilter: Filter = {
  name: 'severity',
  label: 'Gravedad',
  all: 'Toda gravedad',
  options: optionsOf(severityLabels),
};

const groupFilter: Filter = {
  name: 'group',
  label: 'Origen',
  all: 'Todo origen',
  options: optionsOf(findingGroupLabels),
};

export function FindingsScreen(): ReactElement {
  const [filters] = useUrlFilters();
  const findings = useFindings(filters);
  const companyId = useCompanyId();
  const nameOf = useNames();
  const user = useUser();
  const seesAll = useCan('findings.readAll');
  const [adding, setAdding] = useState(false);
  const add = useCan('findings.edit') && {
    label: 'Nuevo hallazgo',
    icon: 'add' as const,
    onPress: () => setAdding(true),
  };
  const ownerFilter = {
    name: 'ownerId',
    label: 'Responsable',
    all: 'Todas las personas',
    options: namedOptions(useActivePeople()),
  };
  const columns: TableColumn<Finding>[] = [
    {
      title: 'Hallazgo',
      flex: 4,
      cell: ({ description, siteId }) => <TwoLines title={description} detail={siteId ? nameOf(siteId) : undefined} />,
    },
    {
      title: 'Gravedad',
      width: 108,
      sort: 'severity',
      cell: ({ severity }) => <Badge label={severityLabels[severity]} tone={severityTones[severity]} />,
    },
    { title: 'Responsable', flex: 1.5, cell: (finding) => nameOf(finding.ownerId) },
    { title: 'Plazo', width: 120, sort: 'dueDate', cell: (finding) => formatDay(finding.dueDate) },
    { title: 'Estado', flex: 1.5, sort: 'urgency', cell: (finding) => <FindingStateBadge finding={finding} /> },
  ];
  return (
    <Screen
      title="Hallazgos"
      primary={!isBlank(findings, filters) && add}
      actions={[findings.items.length > 0 && exportAction('/findings/export', { ...filters, companyId })]}
    >
      <FilterBar
        searchLabel="Buscar hallazgo"
        filters={[stateFilter, severityFilter, useSiteFilter(), ...(seesAll ? [ownerFilter, groupFilter] : [])]}
      >
        {seesAll && <FilterToggle label="Míos" icon="user" name="ownerId" value={user.id} />}
      </FilterBar>
      <RecordList
        list={findings}
        columns={columns}
        card={(finding) => <FindingCard finding={finding} />}
        onOpen={({ id }) => router.push(`/findings/${id}`)}
        empty={{
          icon: 'finding',
          text: seesAll
            ? 'Aquí se sigue cada «No cumple» de una auditoría, y lo que usted vea al pasar.'
            : 'No tiene hallazgos a su cargo.',
          action: add,
        }}
      />
      {adding && <ObservationDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
