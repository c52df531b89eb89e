import { severityLabels, type Severity } from '@treile/domain';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { optionsOf } from '@/components/ui/options';
import { severityTones } from '@/constants/Tones';
import type { FieldBinding } from '@/hooks/form';
import { OwnerField } from './OwnerField';

interface AssignmentFieldsProps {
  field: ((name: 'severity') => FieldBinding<Severity>) & ((name: 'ownerId' | 'dueDate') => FieldBinding<string>);
}

export function AssignmentFields({ field }: AssignmentFieldsProps): ReactElement {
  return (
    <>
      <ChoiceField label="Gravedad" options={optionsOf(severityLabels, severityTones)} {...field('severity')} />
      <OwnerField {...field('ownerId')} />
      <DateField label="Plazo" {...field('dueDate')} />
    </>
  );
}
