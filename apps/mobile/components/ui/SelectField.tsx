import type { ReactElement } from 'react';
import type { FieldBinding } from '@/hooks/form';
import { ControlFace } from './ControlFace';
import { Field, type FieldProps } from './Field';
import type { Option } from './options';
import { SystemPicker } from './SystemPicker';

export interface SelectFieldProps<Value extends string> extends FieldProps, FieldBinding<Value> {
  options: Option<Value>[];
}

export function SelectField<Value extends string>({
  value,
  options,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const chosen = options.find((option) => option.value === value);
  return (
    <Field {...field}>
      <SystemPicker
        label={field.label}
        value={value}
        options={chosen ? options : [{ value, label: 'Elegir…' }, ...options]}
        onChange={onChange}
      >
        <ControlFace text={chosen?.label} error={field.error} />
      </SystemPicker>
    </Field>
  );
}
