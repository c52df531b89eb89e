import type { ReactElement } from 'react';
import { Choices } from './Choices';
import { Field } from './Field';
import type { SelectFieldProps } from './SelectField';

export function ChoiceField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  return (
    <Field {...props}>
      <Choices {...props} />
    </Field>
  );
}
