import {
  addMonths,
  counted,
  dotted,
  findingState,
  findingStateLabels,
  formatDay,
  type Measure,
  type MeasureProgress,
  type WorkProgramme,
} from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { findingStateTones } from '@/constants/Tones';
import { useUser } from '@/hooks/account';
import { useNames } from '@/hooks/companies';
import { useToday } from '@/hooks/today';
import { MeasureDialog } from './MeasureDialog';

interface MeasuresProps {
  programme: WorkProgramme;
  /** Once it is approved, each measure is followed as a finding. */
  followed: MeasureProgress[];
  open: boolean;
}

export function Measures({ programme, followed, open }: MeasuresProps): ReactElement {
  const [nameOf, day, user] = [useNames(), useToday(), useUser()];
  const [edited, setEdited] = useState<Measure>();
  const add = (): void =>
    setEdited({
      id: randomUUID(),
      text: '',
      about: '',
      severity: 'medium',
      ownerId: user.id,
      dueDate: addMonths(day, 1),
    });
  return (
    <Section
      title={counted(programme.measures.length, 'medida')}
      action={open && { label: 'Agregar medida', icon: 'add', onPress: add }}
    >
      <ExpandableList
        items={programme.measures}
        initialCount={30}
        moreLabel="Ver más medidas"
        renderItem={(measure) => {
          const finding = followed.find(({ id }) => id === measure.id);
          const { ownerId, dueDate } = finding ?? measure;
          const state = finding && findingState(finding, day);
          return (
            <Card
              key={measure.id}
              role="button"
              onPress={
                open ? (): void => setEdited(measure) : finding && ((): void => router.push(`/findings/${finding.id}`))
              }
            >
              <AppText variant="strong">{measure.text}</AppText>
              <Row>
                <AppText variant="small" muted grow>
                  {[measure.about, dotted(nameOf(ownerId), formatDay(dueDate))].join('\n').trim()}
                </AppText>
                {state && <Badge label={findingStateLabels[state]} tone={findingStateTones[state]} />}
              </Row>
            </Card>
          );
        }}
      />
      {edited && <MeasureDialog programme={programme} measure={edited} onClose={() => setEdited(undefined)} />}
    </Section>
  );
}
