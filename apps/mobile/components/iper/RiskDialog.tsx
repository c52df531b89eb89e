import {
  controlKindLabels,
  familyLabels,
  riskFieldLabels as labels,
  riskOf,
  riskSchema,
  scoreWords,
  type Axis,
  type Risk,
  type Scale,
  type SUGGESTED_FIELDS,
} from '@treile/domain';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormDialog } from '@/components/ui/FormDialog';
import { optionsOf } from '@/components/ui/options';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { SuggestingField } from '@/components/ui/SuggestingField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { textValues, useForm, type FieldBinding } from '@/hooks/form';
import { useSuggestions } from '@/hooks/iper';
import { LevelBadge } from './LevelBadge';

interface RiskDialogProps {
  title: string;
  risk: Risk;
  scale: Scale;
  draft: string;
  onSave: (risk: Risk) => Promise<unknown>;
  onClose: () => void;
}

export function RiskTextField({
  name,
  ...binding
}: FieldBinding<string> & { name: (typeof SUGGESTED_FIELDS)[number] }): ReactElement {
  return (
    <SuggestingField
      label={labels[name]}
      suggestions={useSuggestions(name)}
      multiline={name === 'controls'}
      {...binding}
    />
  );
}

export function RiskDialog({ title, risk, scale, draft, onSave, onClose }: RiskDialogProps): ReactElement {
  const form = useForm({
    schema: riskSchema,
    draft,
    initial: { ...riskOf(risk), ...textValues(risk, ['probability', 'consequence', 'family', 'controlKind']) },
    save: (input) => onSave(input).then(onClose),
  });
  const scoreField = (axis: Axis): ReactElement => (
    <ChoiceField
      label={labels[axis]}
      options={Object.entries(scoreWords[scale][axis]).map(([value, word]) => ({ value, label: `${value}\n${word}` }))}
      {...form.field(axis)}
    />
  );
  return (
    <FormDialog title={title} form={form} onClose={onClose}>
      {(['process', 'task', 'hazard', 'risk'] as const).map((name) => (
        <RiskTextField key={name} name={name} {...form.field(name)} />
      ))}
      {scoreField('probability')}
      {scoreField('consequence')}
      <Row aria-live="polite">
        <LevelBadge probability={Number(form.values.probability)} consequence={Number(form.values.consequence)} />
      </Row>
      <RiskTextField name="controls" {...form.field('controls')} />
      <SwitchRow label="Es una tarea rutinaria" {...form.field('routine')} />
      <Section title="Opcional" />
      <RiskTextField name="jobPosition" {...form.field('jobPosition')} />
      <SelectField<string>
        label={labels.family}
        options={optionsOf({ '': 'Sin indicar', ...familyLabels })}
        {...form.field('family')}
      />
      <SelectField<string>
        label={labels.controlKind}
        options={optionsOf({ '': 'Sin indicar', ...controlKindLabels })}
        {...form.field('controlKind')}
      />
      <TextField label={labels.note} multiline {...form.field('note')} />
    </FormDialog>
  );
}
