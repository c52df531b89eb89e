import { formatInstant, hasPendingUrgentSteps, urgentStepLabels, type Accident, type UrgentStep } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { optionsOf } from '@/components/ui/options';
import { editAccident } from '@/hooks/accidents';
import { useCan } from '@/hooks/account';
import { useColors } from '@/hooks/appearance';
import { now } from '@/services/clock';
import { toast } from '@/services/toast';
import { StepDialog } from './StepDialog';

interface UrgentStepsProps {
  accident: Accident;
}

/** What Ley 16.744 art. 76 requires after a serious or fatal accident, with when each step was done. */
export function UrgentSteps({ accident }: UrgentStepsProps): ReactElement {
  const mayEdit = useCan('investigations.edit');
  const { danger } = useColors().tones;
  const [correcting, setCorrecting] = useState<UrgentStep>();
  const steps = optionsOf(urgentStepLabels).map((step) => ({ ...step, doneAt: accident.steps[step.value] }));
  const urgent = hasPendingUrgentSteps(accident);
  const press = (step: UrgentStep): void => {
    if (accident.steps[step]) setCorrecting(step);
    else editAccident(accident, { steps: { [step]: now() } }).catch(toast.failure);
  };
  return (
    <Card style={[{ gap: 4 }, urgent && { borderColor: danger.strong }]}>
      <AppText variant="heading" tone={urgent ? 'danger' : undefined}>
        {urgent ? 'Haga esto ahora' : 'Suspensión y avisos'}
      </AppText>
      <AppText variant="small" muted>
        Accidente grave o fatal. Ley 16.744, artículo 76.
      </AppText>
      {steps.map(({ value, label, doneAt }) => (
        <OptionRow
          key={value}
          label={label}
          detail={doneAt ? `Hecho el ${formatInstant(doneAt)}` : undefined}
          checked={Boolean(doneAt)}
          onPress={() => mayEdit && press(value)}
        />
      ))}
      {correcting && <StepDialog accident={accident} step={correcting} onClose={() => setCorrecting(undefined)} />}
    </Card>
  );
}
