import { importFields, type ImportProblem } from '@treile/domain';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { FormDialog } from '@/components/ui/FormDialog';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/form';
import type { MappingProps } from './MappingField';

interface FixRowDialogProps extends MappingProps {
  problem: ImportProblem;
  onClose: () => void;
}

export function FixRowDialog({
  kind,
  preview,
  mapping,
  onChange,
  problem: { row, message, cells },
  onClose,
}: FixRowDialogProps): ReactElement {
  const form = useForm({
    schema: object(),
    initial: cells,
    async save(): Promise<void> {
      const fixes = Object.entries(form.values).map(([field, value]) => ({ row, field, value }));
      onChange({
        ...mapping,
        fixes: [...(mapping.fixes ?? []), ...fixes.filter(({ field, value }) => value !== cells[field])],
      });
      onClose();
    },
  });
  return (
    <FormDialog title={`Corregir la fila ${row}`} form={form} submitLabel="Corregir" onClose={onClose}>
      <Notice tone="danger" text={message} />
      {Object.entries(importFields[kind]).map(
        ([field, label]) =>
          preview.mapping.columns[field] !== null && <TextField key={field} label={label} {...form.field(field)} />,
      )}
    </FormDialog>
  );
}
