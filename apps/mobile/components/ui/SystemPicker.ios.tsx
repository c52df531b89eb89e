import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useColors } from '@/hooks/appearance';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { SystemPickerProps } from './options';
import { Touchable } from './Touchable';

/** iOS draws its picker as a wheel, which belongs in a sheet. */
export function SystemPicker<Value extends string>({
  label,
  value,
  options,
  onChange,
  children,
}: SystemPickerProps<Value>): ReactElement {
  const { text } = useColors();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Touchable
        role="combobox"
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      >
        {children}
      </Touchable>
      {open && (
        <Dialog title={label} onClose={close} footer={<Button label="Listo" grow onPress={close} />}>
          <Picker selectedValue={value} onValueChange={(chosen) => onChange(chosen)} itemStyle={{ color: text }}>
            {options.map((option) => (
              <Picker.Item key={option.value} value={option.value} label={option.label} />
            ))}
          </Picker>
        </Dialog>
      )}
    </>
  );
}
