import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/Layout';
import { useColors } from '@/hooks/appearance';
import type { SystemPickerProps } from './options';

/** The real control lies unseen over its face, so it looks like ours and behaves like the system's. */
export function SystemPicker<Value extends string>({
  label,
  value,
  options,
  onChange,
  children,
}: SystemPickerProps<Value>): ReactElement {
  const { primary } = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={focused && [styles.focused, { outlineColor: primary }]}>
      <View aria-hidden>{children}</View>
      <Picker
        aria-label={label}
        // Android's picker passes on only this one.
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.picker}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} value={option.value} label={option.label} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { position: 'absolute', width: '100%', height: '100%', opacity: 0, fontSize: 16, cursor: 'pointer' },
  focused: { borderRadius: RADIUS, outlineWidth: 2, outlineStyle: 'solid' },
});
