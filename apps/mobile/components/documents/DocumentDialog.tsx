import { documentFormSchema, documentKindLabels, type LibraryDocument } from '@treile/domain';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { FormDialog } from '@/components/ui/FormDialog';
import { optionsOf } from '@/components/ui/options';
import { SelectField } from '@/components/ui/SelectField';
import { SuggestingField } from '@/components/ui/SuggestingField';
import { TextField } from '@/components/ui/TextField';
import { useCompanyId } from '@/hooks/companies';
import { useFolders } from '@/hooks/documents';
import { textValues, useForm } from '@/hooks/form';
import { createOrEdit } from '@/services/saveOnline';

interface DocumentDialogProps {
  document: LibraryDocument;
  onClose: () => void;
}

export function DocumentDialog({ document, onClose }: DocumentDialogProps): ReactElement {
  const form = useForm({
    schema: documentFormSchema,
    initial: textValues(document, ['title', 'companyId', 'folder', 'kind', 'reviewOn']),
    save: (input) => createOrEdit('documents', document.id, input).then(onClose),
  });
  const folders = useFolders().filter(({ companyId, folder }) => folder && (companyId ?? '') === form.values.companyId);
  return (
    <FormDialog title="Editar o mover" form={form} onClose={onClose}>
      <TextField label="Título" {...form.field('title')} />
      <SelectField<string>
        label="Tipo"
        options={optionsOf({ '': 'Otro', ...documentKindLabels })}
        {...form.field('kind')}
      />
      <DateField label="Próxima revisión (opcional)" optional {...form.field('reviewOn')} />
      <ChoiceField
        label="Biblioteca"
        options={[
          { value: useCompanyId(), label: 'De la empresa' },
          { value: '', label: 'De la organización' },
        ]}
        {...form.field('companyId')}
      />
      <SuggestingField
        label="Carpeta (opcional)"
        hint="Use / para subcarpetas."
        suggestions={folders.map(({ folder }) => folder)}
        {...form.field('folder')}
      />
    </FormDialog>
  );
}
