import { chileDay, chileInstant, chileTime, isDay, type Instant } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import type { FieldBinding } from '@/hooks/form';
import { Column } from './Column';
import { DateField } from './DateField';
import { Row } from './Row';
import { SelectField } from './SelectField';

interface InstantFieldProps extends FieldBinding<Instant> {
  label: string;
}

const minutes = Array.from({ length: 60 }, (_, count) => String(count).padStart(2, '0')).map((value) => ({
  value,
  label: value,
}));
const hours = minutes.slice(0, 24);

/** A date and a time in Chile, wherever the device thinks it is. */
export function InstantField({ label, value, error, onChange }: InstantFieldProps): ReactElement {
  const [parts, setParts] = useState(() => ({
    day: chileDay(value),
    hour: chileTime(value).slice(0, 2),
    minute: chileTime(value).slice(3),
  }));
  const change = (part: Partial<typeof parts>): void => {
    const { day, hour, minute } = { ...parts, ...part };
    setParts({ day, hour, minute });
    onChange(isDay(day) ? chileInstant(day, `${hour}:${minute}`) : '');
  };
  return (
    <Row top>
      <Column grow>
        <DateField label={label} value={parts.day} error={error} onChange={(day) => change({ day })} />
      </Column>
      <SelectField label="Hora" options={hours} value={parts.hour} onChange={(hour) => change({ hour })} />
      <SelectField label="Minuto" options={minutes} value={parts.minute} onChange={(minute) => change({ minute })} />
    </Row>
  );
}
