import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/TextField';
import type { FieldBinding } from '@/hooks/form';

interface NewPasswordFieldProps extends FieldBinding<string> {
  label: string;
}

export function NewPasswordField(props: NewPasswordFieldProps): ReactElement {
  return <TextField kind="password" autoComplete="new-password" hint="Al menos 8 caracteres." {...props} />;
}
