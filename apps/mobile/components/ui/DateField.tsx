import { CHILE_TIME_ZONE, chileDay, formatDay, type Day } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';
import type { FieldBinding } from '@/hooks/form';
import { today } from '@/services/clock';
import { Button } from './Button';
import { ControlFace } from './ControlFace';
import { Field, type FieldProps } from './Field';
import { Touchable } from './Touchable';

export type DateFieldProps = FieldProps & FieldBinding<Day> & { optional?: boolean };

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const openPicker = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <Field {...field}>
      <Touchable aria-label={field.label} aria-valuetext={value && formatDay(value)} onPress={openPicker}>
        <ControlFace text={value && formatDay(value)} icon="calendar" error={field.error} />
      </Touchable>
      {field.optional && value !== '' && <Button kind="plain" label="Quitar la fecha" onPress={() => onChange('')} />}
      <DateTimePicker
        isVisible={open}
        mode="date"
        // Around noon in Chile, which is the same day whatever the season.
        date={new Date(`${value || today()}T15:00:00Z`)}
        timeZoneName={CHILE_TIME_ZONE}
        locale="es-CL"
        confirmTextIOS="Aceptar"
        cancelTextIOS="Cancelar"
        modalPropsIOS={{ supportedOrientations: ['portrait', 'landscape'] }}
        positiveButton={{ label: 'Aceptar' }}
        negativeButton={{ label: 'Cancelar' }}
        onCancel={() => setOpen(false)}
        onConfirm={(date) => {
          setOpen(false);
          onChange(chileDay(date));
        }}
      />
    </Field>
  );
}
