import type { ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import type { Form } from '@/hooks/form';
import { PhotoStrip } from './PhotoStrip';

interface PhotoFieldProps<Name extends string, Values> {
  /** It needs a draft, where a photo can land if Android closes the app behind the camera. */
  form: Form<Values>;
  name: Name;
  label?: string;
}

export function PhotoField<Name extends string, Values extends Record<Name, string[]>>({
  form,
  name,
  label = 'Fotos',
}: PhotoFieldProps<Name, Values>): ReactElement {
  const { value, error } = form.field(name);
  return (
    <Field label={label} error={error}>
      <PhotoStrip
        photoKeys={value}
        place={form.draft ? { draft: form.draft, field: name } : undefined}
        onChange={(change) => form.set((values) => ({ ...values, [name]: change(values[name]) }))}
      />
    </Field>
  );
}
