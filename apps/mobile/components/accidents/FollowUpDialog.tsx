import { claimName, followUpSchema, type Accident } from '@treile/domain';
import type { ReactElement } from 'react';
import { FormDialog } from '@/components/ui/FormDialog';
import { InstantField } from '@/components/ui/InstantField';
import { TextField } from '@/components/ui/TextField';
import { editAccident } from '@/hooks/accidents';
import { textValues, useForm } from '@/hooks/form';

interface FollowUpDialogProps {
  accident: Accident;
  onClose: () => void;
}

export function FollowUpDialog({ accident, onClose }: FollowUpDialogProps): ReactElement {
  const form = useForm({
    schema: followUpSchema,
    initial: {
      ...textValues(accident, ['diatFolio', 'lostDays', 'chargedDays']),
      learnedAt: accident.learnedAt ?? accident.occurredAt,
    },
    save: ({ learnedAt, lostDays = 0, chargedDays = 0, diatFolio }) =>
      editAccident(accident, {
        diatFolio,
        lostDays,
        chargedDays,
        learnedAt: learnedAt === accident.occurredAt ? null : learnedAt,
      }).then(onClose),
  });
  return (
    <FormDialog title="Denuncia y días" form={form} onClose={onClose}>
      <TextField
        label={`Folio de la ${claimName(accident.kind)}`}
        hint="El que entrega la mutualidad. Detiene el reloj."
        {...form.field('diatFolio')}
      />
      <InstantField label="La empresa lo supo" {...form.field('learnedAt')} />
      <TextField
        label="Días perdidos"
        kind="number"
        hint={accident.state === 'closed' ? 'El informe firmado conserva lo que decía.' : undefined}
        {...form.field('lostDays')}
      />
      <TextField
        label="Días cargo"
        kind="number"
        hint="Por invalidez o muerte. Para una muerte se usan 6.000."
        {...form.field('chargedDays')}
      />
    </FormDialog>
  );
}
