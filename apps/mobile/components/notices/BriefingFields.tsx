import { BRIEFING_PARTS, briefingLabels, limits, type Briefing } from '@treile/domain';
import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/TextField';
import type { FieldBinding } from '@/hooks/form';

const hints: Briefing = {
  workplace: 'Espacios, condiciones del ambiente, máquinas y herramientas.',
  procedures: 'Los que debe conocer y dónde encontrarlos.',
  substances: 'Cuáles, cómo se guardan y sus primeros auxilios. Si no hay, dígalo.',
  emergencies: 'Alarma, vías de evacuación, zona segura y a quién avisar.',
};

export function BriefingFields<Values extends Briefing>({ value, onChange }: FieldBinding<Values>): ReactElement {
  return (
    <>
      {BRIEFING_PARTS.map((part) => (
        <TextField
          key={part}
          label={briefingLabels[part]}
          hint={hints[part]}
          multiline
          maxLength={limits.noteLength}
          value={value[part]}
          onChange={(text) => onChange({ ...value, [part]: text })}
        />
      ))}
    </>
  );
}
