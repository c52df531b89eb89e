import { auditStateLabels, auditTypeLabels, chileDay, formatDay, type AuditSummary } from '@treile/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DueInspections } from '@/components/schedules/DueInspections';
import { Screen } from '@/components/shell/Screen';
import { AboveList } from '@/components/ui/AboveList';
import { archivedFilter, FilterBar, type Filter } from '@/components/ui/FilterBar';
import { optionsOf } from '@/components/ui/options';
import { RecordList } from '@/components/ui/RecordList';
import type { TableColumn } from '@/components/ui/TableRow';
import { TwoLines } from '@/components/ui/TwoLines';
import { useCan } from '@/hooks/account';
import { useDesktop } from '@/hooks/appearance';
import { useAudits } from '@/hooks/audits';
import { useNames } from '@/hooks/companies';
import { isBlank, useUrlFilters } from '@/hooks/lists';
import { AuditBadges } from './AuditBadges';
import { AuditCard } from './AuditCard';
import { NewAuditDialog } from './NewAuditDialog';
import { complianceText, progressText } from './wording';

const auditFilters: Filter[] = [
  { name: 'type', label: 'Tipo', all: 'Todos los tipos', options: optionsOf(auditTypeLabels) },
  { name: 'state', label: 'Estado', all: 'Todos los estados', options: optionsOf(auditStateLabels) },
  archivedFilter,
];

export function AuditsScreen(): ReactElement {
  const [filters] = useUrlFilters();
  const audits = useAudits(filters);
  const desktop = useDesktop();
  const nameOf = useNames();
  const [starting, setStarting] = useState(false);
  const start = useCan('audits.edit') && {
    label: 'Nueva auditoría',
    icon: 'add' as const,
    onPress: () => setStarting(true),
  };
  const columns: TableColumn<AuditSummary>[] = [
    {
      title: 'Auditoría',
      flex: 3,
      sort: 'title',
      cell: (audit) => <TwoLines title={audit.title} detail={audit.subject} />,
    },
    { title: 'Centro de trabajo', flex: 2, cell: (audit) => nameOf(audit.siteId) },
    { title: 'Fecha', width: 116, sort: 'startedAt', cell: (audit) => formatDay(chileDay(audit.startedAt)) },
    { title: 'Avance', width: 100, cell: progressText },
    { title: 'Cumple', width: 88, sort: 'compliancePct', cell: (audit) => complianceText(audit) ?? '—' },
    { title: 'Hallazgos', width: 100, sort: 'failCount', cell: (audit) => String(audit.failCount) },
    { title: 'Estado', flex: 2, sort: 'state', cell: (audit) => <AuditBadges audit={audit} /> },
  ];
  return (
    <Screen
      title="Auditorías"
      primary={!isBlank(audits, filters) && start}
      actions={[
        { label: 'Listas', icon: 'list', onPress: () => router.push('/checklist-templates') },
        { label: 'Programación', icon: 'calendar', onPress: () => router.push('/inspection-schedules') },
      ]}
    >
      <DueInspections most={desktop ? 2 : 1} frame={AboveList} />
      <FilterBar searchLabel="Buscar auditoría" filters={auditFilters} />
      <RecordList
        list={audits}
        columns={columns}
        card={(audit) => <AuditCard audit={audit} />}
        onOpen={({ id }) => router.push(`/audits/${id}`)}
        empty={{ icon: 'audit', text: 'Aún no hay auditorías en esta empresa.', action: start }}
      />
      {starting && <NewAuditDialog onClose={() => setStarting(false)} />}
    </Screen>
  );
}
