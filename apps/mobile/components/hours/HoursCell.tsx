import { exposureLabels, formatMonth, hoursEditSchema, type GridCell } from '@treile/domain';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Input, type InputProps } from '@/components/ui/Input';
import type { FieldBinding } from '@/hooks/form';
import { usePaste } from '@/hooks/paste';

interface HoursCellProps extends GridCell, FieldBinding<string>, Pick<InputProps, 'autoFocus'> {
  onPaste: (text: string) => void;
}

const SEVERAL_CELLS = /[\t\n]/;

export function HoursCell({ month, name, value, onChange, onPaste, ...inputProps }: HoursCellProps): ReactElement {
  const input = useRef<TextInput>(null);
  usePaste(input, SEVERAL_CELLS, onPaste);
  return (
    <Column grow>
      <Input
        {...inputProps}
        ref={input}
        label={`${exposureLabels[name]}, ${formatMonth(month)}`}
        inputMode="numeric"
        selectTextOnFocus
        style={{ textAlign: 'right' }}
        error={hoursEditSchema.isValidSync({ [name]: value }) ? undefined : 'Escriba un número entero.'}
        value={value}
        onChange={(text) => (SEVERAL_CELLS.test(text) ? onPaste(text) : onChange(text))}
      />
    </Column>
  );
}
