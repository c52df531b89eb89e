import { dotted, formatDuration, trainingKindLabels, type TrainingSession } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { SignableList, type SignableListing } from '@/components/signing/SignableList';
import { isBlank, useUrlFilters } from '@/hooks/lists';
import { signableListRules, useSignables } from '@/hooks/signables';
import { TrainingDialog } from './TrainingDialog';

export const trainingListing: SignableListing<TrainingSession> = {
  rules: signableListRules('training_session', ({ date }) => date),
  noun: 'Capacitación',
  describe: ({ topic, kind, hours, instructor, date }) => ({
    title: topic,
    detail: dotted(trainingKindLabels[kind], formatDuration(hours), instructor),
    day: date,
  }),
};

export function TrainingsScreen(): ReactElement {
  const [filters] = useUrlFilters();
  const sessions = useSignables(trainingListing.rules, filters);
  const [adding, setAdding] = useState(false);
  const add = { label: 'Nueva capacitación', icon: 'add' as const, onPress: () => setAdding(true) };
  return (
    <Screen title="Capacitaciones" primary={!isBlank(sessions, filters) && add}>
      <SignableList
        {...trainingListing}
        list={sessions}
        empty={{ icon: 'training', text: 'Registre una charla o un curso y recoja las firmas ahí mismo.', action: add }}
      />
      {adding && <TrainingDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
