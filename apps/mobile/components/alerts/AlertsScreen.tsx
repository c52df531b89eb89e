import { alertKindLabels, alertStateLabels, dotted, formatInstant, type Alert } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { AboveList } from '@/components/ui/AboveList';
import { FilterBar, type Filter } from '@/components/ui/FilterBar';
import { RecordList } from '@/components/ui/RecordList';
import { Row } from '@/components/ui/Row';
import type { TableColumn } from '@/components/ui/TableRow';
import { TwoLines } from '@/components/ui/TwoLines';
import { optionsOf } from '@/components/ui/options';
import { useCan } from '@/hooks/account';
import { useAlerts } from '@/hooks/alerts';
import { useNames } from '@/hooks/companies';
import { isBlank, useUrlFilters } from '@/hooks/lists';
import { openAlert } from '@/hooks/push';
import { AlertBadges } from './AlertBadges';
import { AlertDialog } from './AlertDialog';
import { PermissionNotice } from './PermissionNotice';

const filters: Filter[] = [
  {
    name: 'state',
    label: 'Estado',
    all: 'Todos los estados',
    options: optionsOf({ pending: 'Sin resolver', ...alertStateLabels }),
  },
  { name: 'kind', label: 'Tipo', all: 'Todos los tipos', options: optionsOf(alertKindLabels) },
];

export function AlertsScreen(): ReactElement {
  const [chosen] = useUrlFilters();
  const alerts = useAlerts(chosen);
  const nameOf = useNames();
  const [raising, setRaising] = useState(false);
  const raise = useCan('alerts.raise') && {
    label: 'Nueva alerta',
    icon: 'add' as const,
    onPress: () => setRaising(true),
  };
  const byline = ({ createdBy, siteId }: Alert): string => dotted(nameOf(createdBy), siteId && nameOf(siteId));
  const columns: TableColumn<Alert>[] = [
    { title: 'Alerta', flex: 3, cell: (alert) => <TwoLines title={alert.title} detail={byline(alert)} /> },
    { title: 'Fecha', width: 180, sort: 'date', cell: ({ createdAt }) => formatInstant(createdAt) },
    { title: 'Estado', width: 250, cell: (alert) => <AlertBadges alert={alert} /> },
  ];
  const card = (alert: Alert): ReactElement => (
    <>
      <Row>
        <TwoLines title={alert.title} detail={dotted(formatInstant(alert.createdAt), byline(alert))} />
      </Row>
      <AlertBadges alert={alert} />
    </>
  );
  return (
    <Screen title="Alertas" primary={!isBlank(alerts, chosen) && raise}>
      <AboveList>
        <PermissionNotice />
      </AboveList>
      <FilterBar searchLabel="Buscar alerta" filters={filters} />
      <RecordList
        list={alerts}
        columns={columns}
        card={card}
        onOpen={({ id }) => openAlert(id)}
        empty={{
          icon: 'alert',
          text: raise ? 'Avise al equipo de un peligro o de una urgencia médica.' : 'No hay alertas para usted.',
          action: raise,
        }}
      />
      {raising && <AlertDialog onClose={() => setRaising(false)} />}
    </Screen>
  );
}
