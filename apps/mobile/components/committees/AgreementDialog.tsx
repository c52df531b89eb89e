import { agreementSchema, getDefaultDueDate, type Agreement } from '@treile/domain';
import type { ReactElement } from 'react';
import { OwnerField } from '@/components/findings/OwnerField';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { textValues, useForm } from '@/hooks/form';
import { today } from '@/services/clock';

interface AgreementDialogProps {
  agreement: Agreement;
  /** Null removes it. */
  onChange: (agreement: Agreement | null) => void;
  onClose: () => void;
}

const schema = agreementSchema.test('due-date-with-owner', ({ ownerId, dueDate }, context) => {
  return !ownerId || Boolean(dueDate) || context.createError({ path: 'dueDate', message: 'Indique el plazo.' });
});

export function AgreementDialog({ agreement, onChange, onClose }: AgreementDialogProps): ReactElement {
  const finish = async (result: Agreement | null): Promise<void> => {
    onChange(result);
    onClose();
  };
  const form = useForm({
    schema,
    initial: textValues(agreement, ['id', 'text', 'ownerId', 'dueDate']),
    save: finish,
  });
  const changeOwner = (ownerId: string): void => {
    const defaultDueDate = ownerId ? getDefaultDueDate(today()) : '';
    form.set({ ownerId, dueDate: form.values.dueDate || defaultDueDate });
  };
  return (
    <FormDialog title="Acuerdo" form={form} submitLabel="Listo" onClose={onClose}>
      <TextField label="Qué se acordó" multiline {...form.field('text')} />
      <OwnerField emptyOptionLabel="Sin responsable" {...form.field('ownerId')} onChange={changeOwner} />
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
