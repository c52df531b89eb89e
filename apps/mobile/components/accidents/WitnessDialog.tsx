import { accidentLabel, witnessFormSchema, type Accident, type WitnessStatement } from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormDialog } from '@/components/ui/FormDialog';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { TextField } from '@/components/ui/TextField';
import { workerOptions } from '@/components/workers/workerOptions';
import { textValues, useForm } from '@/hooks/form';
import { useRoster } from '@/hooks/workers';
import { enqueue } from '@/services/queue/enqueue';

type WitnessDialogProps = { onClose: () => void } & (
  { accident: Accident; statement?: undefined } | { accident?: undefined; statement: WitnessStatement }
);

export function WitnessDialog({ accident, statement, onClose }: WitnessDialogProps): ReactElement {
  const roster = useRoster();
  const form = useForm({
    schema: witnessFormSchema,
    draft: `witness/${(accident ?? statement).id}`,
    initial: textValues(statement, ['workerId', 'name', 'email', 'phone', 'text']),
    async save(input): Promise<void> {
      const id = statement?.id ?? randomUUID();
      const target = { recordId: id, label: input.name };
      if (!accident) return enqueue('witness_statement.edit', target, input).then(onClose);
      await enqueue(
        'witness_statement.create',
        { ...target, dependsOn: [accident.id] },
        { ...input, id, accidentId: accident.id, about: accidentLabel(accident) },
      );
      onClose();
      router.push(`/witness-statements/${id}`);
    },
  });
  const choose = (workerId: string): void =>
    form.set({
      workerId,
      ...textValues(
        roster.find(({ id }) => id === workerId),
        ['name', 'email', 'phone'],
      ),
    });
  return (
    <FormDialog title="Declaración de testigo" form={form} onClose={onClose}>
      <SearchSelectField
        label="Testigo"
        options={workerOptions(roster, 'Alguien que no está en la nómina')}
        {...form.field('workerId')}
        onChange={choose}
      />
      {!form.values.workerId && (
        <>
          <TextField label="Nombre" {...form.field('name')} />
          <TextField
            label="Correo"
            kind="email"
            hint="Opcional. Para firmar por enlace y recibir su copia."
            {...form.field('email')}
          />
        </>
      )}
      <TextField label="Qué vio y oyó" hint="Con sus propias palabras." multiline {...form.field('text')} />
    </FormDialog>
  );
}
