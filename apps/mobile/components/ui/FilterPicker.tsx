import type { ReactElement } from 'react';
import { ControlFace } from './ControlFace';
import type { Option } from './options';
import { SystemPicker } from './SystemPicker';

export interface FilterPickerProps {
  label: string;
  /** The option that turns it off. */
  all: string;
  options: Option[];
  value: string | undefined;
  onChange: (value: string) => void;
}

export function FilterPicker({ label, all, options, value, onChange }: FilterPickerProps): ReactElement {
  const chosen = options.find((option) => option.value === value);
  return (
    <SystemPicker
      label={label}
      value={chosen?.value ?? ''}
      options={[{ value: '', label: all }, ...options]}
      onChange={onChange}
    >
      <ControlFace text={chosen?.label ?? label} active={Boolean(chosen)} />
    </SystemPicker>
  );
}
