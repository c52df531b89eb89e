import type { ReactElement } from 'react';
import { typography } from '@/constants/Theme';
import { useColors, useControlLook } from '@/hooks/appearance';
import type { DateFieldProps } from './DateField';
import { Field } from './Field';

const { fontFamily, fontSize } = typography.lead;

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  const look = { ...useControlLook(field.error), color: useColors().text, fontFamily, fontSize };
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...look, borderStyle: 'solid', boxSizing: 'border-box', width: '100%', padding: '0 12px' }}
      />
    </Field>
  );
}
