import { dotted, levelLabels, NOTICE_DAYS, type MatrixSummary } from '@treile/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { DeadlineBadge } from '@/components/ui/DeadlineBadge';
import { archivedFilter, FilterBar } from '@/components/ui/FilterBar';
import { optionsOf } from '@/components/ui/options';
import { RecordList } from '@/components/ui/RecordList';
import { Row } from '@/components/ui/Row';
import type { TableColumn } from '@/components/ui/TableRow';
import { TwoLines } from '@/components/ui/TwoLines';
import { levelTones } from '@/constants/Tones';
import { useCan } from '@/hooks/account';
import { useNames } from '@/hooks/companies';
import { useMatrices } from '@/hooks/iper';
import { isBlank, useUrlFilters } from '@/hooks/lists';
import { MatrixDialog } from './MatrixDialog';

function levels({ id, counts }: MatrixSummary): ReactElement {
  return (
    <>
      {optionsOf(levelLabels, levelTones).map(
        ({ value, label, tone }) =>
          counts[value] > 0 && <Badge key={value} label={`${label}: ${counts[value]}`} tone={tone} />,
      )}
      <SyncBadge recordId={id} />
    </>
  );
}

export function MatricesScreen(): ReactElement {
  const [filters] = useUrlFilters();
  const matrices = useMatrices(filters);
  const mayEdit = useCan('iper.edit');
  const nameOf = useNames();
  const [adding, setAdding] = useState(false);
  const importing = mayEdit && {
    label: 'Importar de Excel',
    icon: 'import' as const,
    onPress: () => router.push('/import/iper'),
  };
  const add = mayEdit && { label: 'Nueva matriz', icon: 'add' as const, onPress: () => setAdding(true) };
  const heading = ({ name, siteId, version }: MatrixSummary): ReactElement => (
    <TwoLines
      title={name}
      detail={dotted(
        siteId ? nameOf(siteId) : 'Toda la empresa',
        version > 1 ? `Versión ${version - 1} publicada` : 'Sin publicar',
      )}
    />
  );
  const columns: TableColumn<MatrixSummary>[] = [
    { title: 'Matriz', sort: 'name', cell: heading },
    { title: 'Riesgos', flex: 1.3, cell: levels },
    {
      title: 'Revisión',
      width: 184,
      cell: ({ reviewOn }) => reviewOn && <DeadlineBadge due={reviewOn} notice={NOTICE_DAYS} />,
    },
  ];
  return (
    <Screen
      title="Matrices IPER"
      actions={[matrices.items.length > 0 && importing]}
      primary={!isBlank(matrices, filters) && add}
    >
      <FilterBar searchLabel="Buscar matriz" filters={[archivedFilter]} />
      <RecordList
        list={matrices}
        columns={columns}
        card={(matrix) => (
          <>
            <Row>{heading(matrix)}</Row>
            <Row wrap gap={4}>
              {levels(matrix)}
            </Row>
          </>
        )}
        onOpen={({ id }) => router.push(`/iper-matrices/${id}`)}
        empty={{
          icon: 'table',
          text: 'Traiga la matriz que ya tiene en Excel, tal como está.',
          action: importing,
          secondaryAction: add,
        }}
      />
      {adding && <MatrixDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
