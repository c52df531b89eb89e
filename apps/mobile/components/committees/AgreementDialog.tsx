import { agreementSchema, type Agreement } from '@treile/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { FormDialog } from '@/components/ui/FormDialog';
import { namedOptions } from '@/components/ui/options';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { TextField } from '@/components/ui/TextField';
import { useActivePeople } from '@/hooks/companies';
import { textValues, useForm } from '@/hooks/form';

interface AgreementDialogProps {
  agreement: Agreement;
  /** Null removes it. */
  onChange: (agreement: Agreement | null) => void;
  onClose: () => void;
}

export function AgreementDialog({ agreement, onChange, onClose }: AgreementDialogProps): ReactElement {
  const finish = async (result: Agreement | null): Promise<void> => {
    onChange(result);
    onClose();
  };
  const form = useForm({
    schema: agreementSchema,
    initial: textValues(agreement, ['id', 'text', 'ownerId', 'dueDate']),
    save: finish,
  });
  return (
    <FormDialog title="Acuerdo" form={form} submitLabel="Listo" onClose={onClose}>
      <TextField label="Qué se acordó" multiline {...form.field('text')} />
      <SearchSelectField
        label="Responsable"
        options={[{ value: '', label: 'Sin responsable' }, ...namedOptions(useActivePeople())]}
        {...form.field('ownerId')}
      />
      <DateField
        label="Plazo"
        optional
        hint="Con responsable y plazo, pasa a Hallazgos al enviar el acta a firma."
        {...form.field('dueDate')}
      />
      {agreement.text !== '' && (
        <Button kind="outlined" destructive label="Quitar el acuerdo" onPress={() => finish(null)} />
      )}
    </FormDialog>
  );
}
