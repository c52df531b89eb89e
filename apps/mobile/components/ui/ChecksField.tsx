import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FieldBinding } from '@/hooks/form';
import { Field, type FieldProps } from './Field';
import { OptionRow } from './OptionRow';
import type { Option } from './options';

interface ChecksFieldProps<Value extends string> extends FieldProps, FieldBinding<Value[]> {
  options: Option<Value>[];
}

export function ChecksField<Value extends string>({
  value,
  options,
  onChange,
  ...field
}: ChecksFieldProps<Value>): ReactElement {
  const toggle = (toggled: Value): void =>
    onChange(value.includes(toggled) ? value.filter((each) => each !== toggled) : [...value, toggled]);
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            {...option}
            checked={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
