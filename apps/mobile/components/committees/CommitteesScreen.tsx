import { counted, dotted, NOTICE_DAYS, type Committee } from '@treile/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { DeadlineBadge } from '@/components/ui/DeadlineBadge';
import { archivedFilter, FilterBar } from '@/components/ui/FilterBar';
import { RecordList } from '@/components/ui/RecordList';
import { Row } from '@/components/ui/Row';
import type { TableColumn } from '@/components/ui/TableRow';
import { TwoLines } from '@/components/ui/TwoLines';
import { useCan } from '@/hooks/account';
import { useCommittees } from '@/hooks/committees';
import { useNames } from '@/hooks/companies';
import { isBlank, useUrlFilters } from '@/hooks/lists';
import { CommitteeDialog } from './CommitteeDialog';
import { PendingMinutes } from './PendingMinutes';

const validity = ({ validUntil }: Committee): ReactElement => <DeadlineBadge due={validUntil} notice={NOTICE_DAYS} />;

export function CommitteesScreen(): ReactElement {
  const [filters] = useUrlFilters();
  const committees = useCommittees(filters);
  const nameOf = useNames();
  const [adding, setAdding] = useState(false);
  const add = useCan('committees.edit') && {
    label: 'Nuevo comité',
    icon: 'add' as const,
    onPress: () => setAdding(true),
  };
  const heading = ({ name, siteId, members }: Committee): ReactElement => (
    <TwoLines title={name} detail={dotted(siteId && nameOf(siteId), counted(members.length, 'integrante'))} />
  );
  const columns: TableColumn<Committee>[] = [
    { title: 'Comité', flex: 2, sort: 'name', cell: heading },
    {
      title: 'Reuniones realizadas',
      cell: ({ meetings }) => String(meetings.filter(({ state }) => state === 'held').length),
    },
    { title: 'Vigencia', sort: 'validUntil', cell: validity },
  ];
  return (
    <Screen title="Comités" primary={!isBlank(committees, filters) && add}>
      <PendingMinutes />
      <FilterBar filters={[archivedFilter]} />
      <RecordList
        list={committees}
        columns={columns}
        card={(committee) => (
          <>
            <Row>{heading(committee)}</Row>
            <Row>{validity(committee)}</Row>
          </>
        )}
        onOpen={({ id }) => router.push(`/committees/${id}`)}
        empty={{
          icon: 'people',
          text: 'Cada centro con más de 25 personas necesita un comité paritario.',
          action: add,
        }}
      />
      {adding && <CommitteeDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
