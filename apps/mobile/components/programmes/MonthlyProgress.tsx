import { counted, findingState, formatMonth, monthOf, type FindingState, type MeasureProgress } from '@treile/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Progress } from '@/components/ui/Progress';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/hooks/today';

interface MonthlyProgressProps {
  measures: MeasureProgress[];
}

export function MonthlyProgress({ measures }: MonthlyProgressProps): ReactElement {
  const day = useToday();
  return (
    <Section title="Avance por mes">
      {[...new Set(measures.map(({ dueDate }) => monthOf(dueDate)))].sort().map((month) => {
        const states = measures
          .filter(({ dueDate }) => monthOf(dueDate) === month)
          .map((measure) => findingState(measure, day));
        const count = (wanted: FindingState): number => states.filter((state) => state === wanted).length;
        return (
          <Column key={month} gap={4}>
            <Row>
              <AppText grow>{formatMonth(month)}</AppText>
              {count('overdue') > 0 && <Badge tone="danger" label={counted(count('overdue'), 'vencida')} />}
              <AppText muted>{`${count('closed')} de ${states.length}`}</AppText>
            </Row>
            <Progress
              label={`Avance de ${formatMonth(month)}`}
              tone="success"
              value={count('closed') / states.length}
            />
          </Column>
        );
      })}
    </Section>
  );
}
