import { dotted, signableRules, type SignableKind, type SignatureRequest } from '@treile/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { FilterBar } from '@/components/ui/FilterBar';
import { RecordList } from '@/components/ui/RecordList';
import { Row } from '@/components/ui/Row';
import type { TableColumn } from '@/components/ui/TableRow';
import { TwoLines } from '@/components/ui/TwoLines';
import { useCompanyId } from '@/hooks/companies';
import { usePages, useUrlFilters } from '@/hooks/lists';
import { RequestBadge } from './RequestBadge';

const rulesOf = ({ targetType }: SignatureRequest): (typeof signableRules)[SignableKind] =>
  signableRules[targetType as SignableKind];

const columns: TableColumn<SignatureRequest>[] = [
  {
    title: 'Persona',
    flex: 2,
    sort: 'signerName',
    cell: ({ signerName, capacity }) => <TwoLines title={signerName} detail={capacity} />,
  },
  { title: 'Documento', flex: 3, cell: (request) => dotted(rulesOf(request).title, request.label) },
  { title: 'Estado', width: 190, cell: (request) => <RequestBadge request={request} /> },
];

export function PendingSignaturesScreen(): ReactElement {
  const [filters] = useUrlFilters();
  return (
    <Screen title="Firmas pendientes">
      <FilterBar searchLabel="Buscar persona o documento" />
      <RecordList
        list={usePages<SignatureRequest>('/signature-requests', { ...filters, companyId: useCompanyId() })}
        columns={columns}
        card={(request) => (
          <Row top>
            <TwoLines title={request.signerName} detail={dotted(rulesOf(request).title, request.label)} />
            <RequestBadge request={request} />
          </Row>
        )}
        onOpen={(request) => router.push(`/${rulesOf(request).collection}/${request.targetId}` as Href)}
        empty={{ icon: 'sign', text: 'No falta ninguna firma en esta empresa.' }}
      />
    </Screen>
  );
}
