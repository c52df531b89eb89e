import { dotted, formatDay, minutesFormSchema, type Agreement, type Minutes } from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormDialog } from '@/components/ui/FormDialog';
import { LinkCard } from '@/components/ui/LinkCard';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useNames } from '@/hooks/companies';
import { useForm, withEntry } from '@/hooks/form';
import { createOrEdit } from '@/services/saveOnline';
import { AgreementDialog } from './AgreementDialog';

interface MinutesDialogProps {
  meetingId: string;
  minutes?: Minutes;
  onClose: () => void;
}

export function MinutesDialog({ meetingId, minutes, onClose }: MinutesDialogProps): ReactElement {
  const nameOf = useNames();
  const [opened, setOpened] = useState<Agreement>();
  const form = useForm({
    schema: minutesFormSchema,
    draft: `minutes/${meetingId}`,
    initial: { body: minutes?.body ?? '', agreements: minutes?.agreements ?? [] },
    async save(input) {
      const { id } = await createOrEdit('minutes', minutes?.id, { ...input, meetingId });
      onClose();
      if (!minutes) router.push(`/minutes/${id}`);
    },
  });
  const { agreements } = form.values;
  return (
    <FormDialog title="Acta" size="tall" form={form} submitLabel="Guardar borrador" onClose={onClose}>
      <TextField label="Temas tratados" multiline {...form.field('body')} style={{ minHeight: 200 }} />
      <Section
        title="Acuerdos"
        action={{
          label: 'Agregar acuerdo',
          icon: 'add',
          onPress: () => setOpened({ id: randomUUID(), text: '', ownerId: null, dueDate: null }),
        }}
      >
        {agreements.map((each) => (
          <LinkCard
            key={each.id}
            title={each.text}
            detail={dotted(each.ownerId && nameOf(each.ownerId), each.dueDate && formatDay(each.dueDate))}
            onPress={() => setOpened(each)}
          />
        ))}
      </Section>
      {opened && (
        <AgreementDialog
          agreement={opened}
          onChange={(changed) => form.set({ agreements: withEntry(agreements, opened.id, changed) })}
          onClose={() => setOpened(undefined)}
        />
      )}
    </FormDialog>
  );
}
