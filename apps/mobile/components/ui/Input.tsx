import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { typography } from '@/constants/Theme';
import { useColors, useControlLook } from '@/hooks/appearance';

export interface InputProps extends Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  label: string;
  onChange: (text: string) => void;
  error?: string;
  ref?: Ref<TextInput>;
}

/** A text box with no visible label. Forms use `TextField`. */
export function Input({ label, onChange, error, style, ...props }: InputProps): ReactElement {
  const { text, muted } = useColors();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      placeholderTextColor={muted}
      {...props}
      onChangeText={onChange}
      style={[
        typography.lead,
        useControlLook(error),
        styles.input,
        props.multiline && styles.multiline,
        { color: text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, paddingHorizontal: 12 },
  multiline: { maxHeight: 320, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
});
