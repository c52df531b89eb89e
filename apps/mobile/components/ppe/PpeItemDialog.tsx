import { ppeItemSchema, type PpeItem } from '@treile/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FormDialog } from '@/components/ui/FormDialog';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { textValues, useForm } from '@/hooks/form';
import { archiveOnline, createOrEdit } from '@/services/saveOnline';

interface PpeItemDialogProps {
  item?: PpeItem;
  onClose: () => void;
}

export function PpeItemDialog({ item, onClose }: PpeItemDialogProps): ReactElement {
  const form = useForm({
    schema: ppeItemSchema,
    initial: { ...textValues(item, ['name', 'certification', 'replaceMonths']), sized: item?.sized ?? false },
    save: (input) => createOrEdit('ppe-items', item?.id, { replaceMonths: null, ...input }).then(onClose),
  });
  return (
    <FormDialog title={item ? 'Editar elemento' : 'Nuevo elemento'} form={form} onClose={onClose}>
      <TextField label="Nombre" {...form.field('name')} />
      <TextField
        label="Certificación"
        hint="El certificado o registro del producto que compra."
        {...form.field('certification')}
      />
      <TextField label="Meses hasta la reposición (opcional)" kind="number" {...form.field('replaceMonths')} />
      <SwitchRow label="Tiene tallas" {...form.field('sized')} />
      {item && (
        <Button
          kind="outlined"
          destructive
          label="Quitar del catálogo"
          onPress={() => archiveOnline('ppe-items', item.id, true).then(onClose)}
        />
      )}
    </FormDialog>
  );
}
