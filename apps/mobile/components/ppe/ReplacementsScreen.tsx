import { NOTICE_DAYS, type PpeReplacement } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { DeadlineBadge } from '@/components/ui/DeadlineBadge';
import { RecordList } from '@/components/ui/RecordList';
import { Row } from '@/components/ui/Row';
import type { TableColumn } from '@/components/ui/TableRow';
import { TwoLines } from '@/components/ui/TwoLines';
import { useCompanyId } from '@/hooks/companies';
import { usePages } from '@/hooks/lists';
import { DeliveryDialog } from './DeliveryDialog';

const deadline = ({ dueOn }: PpeReplacement): ReactElement => <DeadlineBadge due={dueOn} notice={NOTICE_DAYS} />;

const columns: TableColumn<PpeReplacement>[] = [
  { title: 'Persona', cell: ({ workerName }) => <TwoLines title={workerName} /> },
  { title: 'Elemento', cell: ({ name }) => name },
  { title: 'Reposición', cell: deadline },
];

export function ReplacementsScreen(): ReactElement {
  const due = usePages<PpeReplacement>('/ppe-replacements', { companyId: useCompanyId() });
  const [workerId, setWorkerId] = useState<string>();
  return (
    <Screen title="EPP por reponer" subtitle="Elija una fila para registrar la entrega" parent="/ppe-deliveries">
      <RecordList
        list={due}
        columns={columns}
        card={(each) => (
          <>
            <Row>
              <TwoLines title={each.workerName} detail={each.name} />
            </Row>
            <Row>{deadline(each)}</Row>
          </>
        )}
        onOpen={(each) => setWorkerId(each.workerId)}
        empty={{ icon: 'ppe', text: `Nada vence en los próximos ${NOTICE_DAYS} días.` }}
      />
      {workerId && (
        <DeliveryDialog
          workerId={workerId}
          itemNames={due.items.filter((each) => each.workerId === workerId).map(({ name }) => name)}
          onClose={() => setWorkerId(undefined)}
        />
      )}
    </Screen>
  );
}
