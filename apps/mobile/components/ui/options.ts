import type { ReactNode } from 'react';
import type { Tone } from '@/constants/Colors';
import type { IconName } from '@/constants/Icons';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
}

/** The system's list of choices, opened by pressing `children`. */
export interface SystemPickerProps<Value extends string> {
  label: string;
  value: Value;
  options: Option<Value>[];
  onChange: (value: Value) => void;
  children: ReactNode;
}

export function optionsOf<Value extends string>(
  labels: Record<Value, string>,
  tones?: Record<Value, Tone>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value], tone: tones?.[value] }));
}

export function namedOptions(records: { id: string; name: string }[] = []): Option[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
