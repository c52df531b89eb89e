import type { InspectionSchedule } from '@treile/domain';
import { router } from 'expo-router';
import { Fragment, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { DeadlineBadge } from '@/components/ui/DeadlineBadge';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { TwoLines } from '@/components/ui/TwoLines';
import { useDueSchedules } from '@/hooks/checklists';
import { useInspectAction } from './useInspectAction';
import { useScheduleTitles } from './useScheduleTitles';

interface DueInspectionsProps {
  most: number;
  /** Wraps it when there is something to show. */
  frame?: ComponentType<{ children: ReactNode }>;
}

/** With less room than this for the text, the button wraps below it. */
const MIN_TEXT_WIDTH = 140;

export function DueInspections({ most, frame: Frame = Fragment }: DueInspectionsProps): ReactElement | null {
  const due = useDueSchedules();
  const { fontScale } = useWindowDimensions();
  const titlesOf = useScheduleTitles();
  const actionFor = useInspectAction();
  if (due.length === 0) return null;
  const card = (schedule: InspectionSchedule): ReactElement => {
    const action = actionFor(schedule);
    return (
      <Card key={schedule.id} style={styles.card}>
        <Column gap={4} grow style={{ minWidth: MIN_TEXT_WIDTH * fontScale }}>
          <Row>
            <TwoLines {...titlesOf(schedule)} />
          </Row>
          <Row>
            <DeadlineBadge due={schedule.dueOn} />
          </Row>
        </Column>
        {action && <Button {...action} kind="outlined" />}
      </Card>
    );
  };
  return (
    <Frame>
      <Section
        title="Inspecciones por hacer"
        action={
          due.length > most && { label: `Ver las ${due.length}`, onPress: () => router.push('/inspection-schedules') }
        }
      >
        {due.slice(0, most).map(card)}
      </Section>
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 12 },
});
