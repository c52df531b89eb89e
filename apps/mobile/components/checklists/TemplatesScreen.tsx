import { auditTypeLabels, counted, dotted, type ChecklistTemplate } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/Badge';
import { archivedFilter, FilterBar } from '@/components/ui/FilterBar';
import { RecordList } from '@/components/ui/RecordList';
import { Row } from '@/components/ui/Row';
import type { TableColumn } from '@/components/ui/TableRow';
import { TwoLines } from '@/components/ui/TwoLines';
import { useCan } from '@/hooks/account';
import { useTemplateList } from '@/hooks/checklists';
import { useUrlFilters } from '@/hooks/lists';

const origin = ({ builtIn }: ChecklistTemplate): ReactElement =>
  builtIn ? <Badge label="De Treile" /> : <Badge label="Propia" tone="info" />;

const columns: TableColumn<ChecklistTemplate>[] = [
  { title: 'Lista', flex: 3, cell: ({ name }) => <TwoLines title={name} /> },
  { title: 'Tipo', flex: 1.5, cell: ({ type }) => auditTypeLabels[type] },
  { title: 'Ítems', cell: ({ items }) => String(items.length) },
  { title: 'Origen', cell: origin },
];

export function TemplatesScreen(): ReactElement {
  const [filters] = useUrlFilters();
  const add = useCan('audits.edit') && {
    label: 'Nueva lista',
    icon: 'add' as const,
    onPress: () => router.push('/checklist-templates/new'),
  };
  return (
    <Screen
      title="Listas de verificación"
      subtitle="Sirven para todas sus empresas"
      parent="/audits"
      primary={add}
      actions={[add && { label: 'Importar', icon: 'import', onPress: () => router.push('/import/checklist') }]}
    >
      <FilterBar searchLabel="Buscar lista" filters={[archivedFilter]} />
      <RecordList
        list={useTemplateList(filters)}
        columns={columns}
        card={(template) => (
          <Row>
            <TwoLines
              title={template.name}
              detail={dotted(auditTypeLabels[template.type], counted(template.items.length, 'ítem'))}
            />
            {origin(template)}
          </Row>
        )}
        onOpen={({ id }) => router.push(`/checklist-templates/${id}`)}
        empty={{ icon: 'audit', text: 'Cree una lista con los puntos que usted revisa.', action: add }}
      />
    </Screen>
  );
}
