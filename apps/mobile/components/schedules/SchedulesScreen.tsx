import { dotted, frequencyLabels, type InspectionSchedule } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { TimelineDialog } from '@/components/timeline/TimelineDialog';
import { AppText } from '@/components/ui/AppText';
import { DeadlineBadge } from '@/components/ui/DeadlineBadge';
import { RecordList } from '@/components/ui/RecordList';
import { Row } from '@/components/ui/Row';
import type { TableColumn } from '@/components/ui/TableRow';
import { TwoLines } from '@/components/ui/TwoLines';
import { useCan } from '@/hooks/account';
import { useSchedules } from '@/hooks/checklists';
import { useNames } from '@/hooks/companies';
import { isBlank, useUrlFilters } from '@/hooks/lists';
import { ScheduleDialog } from './ScheduleDialog';
import { useScheduleTitles } from './useScheduleTitles';

export function SchedulesScreen(): ReactElement {
  const [filters] = useUrlFilters();
  const schedules = useSchedules(filters);
  const nameOf = useNames();
  const titlesOf = useScheduleTitles();
  const [opened, setOpened] = useState<{ schedule?: InspectionSchedule }>();
  const add = useCan('audits.edit') && {
    label: 'Programar inspección',
    icon: 'add' as const,
    onPress: () => setOpened({}),
  };
  const close = (): void => setOpened(undefined);
  const columns: TableColumn<InspectionSchedule>[] = [
    { title: 'Inspección', flex: 3, cell: (schedule) => <TwoLines {...titlesOf(schedule)} /> },
    { title: 'Frecuencia', cell: (schedule) => frequencyLabels[schedule.frequency] },
    { title: 'Responsable', flex: 1.5, cell: (schedule) => nameOf(schedule.ownerId) },
    { title: 'Próxima fecha', flex: 1.5, sort: 'dueOn', cell: (schedule) => <DeadlineBadge due={schedule.dueOn} /> },
  ];
  const card = (schedule: InspectionSchedule): ReactElement => (
    <>
      <Row>
        <TwoLines {...titlesOf(schedule)} />
      </Row>
      <Row wrap>
        <DeadlineBadge due={schedule.dueOn} />
        <AppText variant="small" muted>
          {dotted(frequencyLabels[schedule.frequency], nameOf(schedule.ownerId))}
        </AppText>
      </Row>
    </>
  );
  return (
    <Screen title="Inspecciones programadas" parent="/audits" primary={!isBlank(schedules, filters) && add}>
      <RecordList
        list={schedules}
        columns={columns}
        card={card}
        onOpen={(schedule) => setOpened({ schedule })}
        empty={{
          icon: 'calendar',
          text: 'Programe las inspecciones que se repiten cada semana o cada mes.',
          action: add,
        }}
      />
      {opened && add && <ScheduleDialog schedule={opened.schedule} onClose={close} />}
      {opened?.schedule && !add && <TimelineDialog entityId={opened.schedule.id} onClose={close} />}
    </Screen>
  );
}
