import { formatDay, isDay } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { typography } from '@/constants/Theme';
import { useColors, useControlLook } from '@/hooks/appearance';
import { AppText } from './AppText';
import type { DateFieldProps } from './DateField';
import { Field } from './Field';

const { fontFamily, fontSize } = typography.lead;

/** A browser set to English puts the month first, so its own text shows only while the date is being edited. */
export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  const { text } = useColors();
  const [editing, setEditing] = useState(false);
  const resting = !editing && isDay(value);
  const look = { ...useControlLook(field.error), color: resting ? 'transparent' : text, fontFamily, fontSize };
  return (
    <Field {...field}>
      <View style={styles.box}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setEditing(true)}
          onBlur={() => setEditing(false)}
          style={{ ...look, borderStyle: 'solid', boxSizing: 'border-box', width: '100%', padding: '0 12px' }}
        />
        {resting && (
          <AppText aria-hidden variant="lead" style={styles.day}>
            {formatDay(value)}
          </AppText>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  day: { position: 'absolute', left: 13, pointerEvents: 'none' },
});
