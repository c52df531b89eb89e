import { use, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextInputProps } from 'react-native';
import { TOUCH } from '@/constants/Layout';
import { SubmitContext } from '@/contexts/SubmitContext';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const keyboards = {
  text: {},
  name: { autoCapitalize: 'words' },
  email: { ...verbatim, inputMode: 'email' },
  password: verbatim,
  phone: { inputMode: 'tel' },
  number: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // A number pad has no K.
  rut: {
    autoCapitalize: 'characters',
    autoCorrect: false,
    placeholder: '12.345.678-5',
    ...(Platform.OS === 'ios' && { keyboardType: 'numbers-and-punctuation' }),
  },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps extends InputProps, FieldProps {
  kind?: keyof typeof keyboards;
}

export function TextField({ kind = 'text', hint, ...props }: TextFieldProps): ReactElement {
  const [revealed, setRevealed] = useState(false);
  const submit = use(SubmitContext);
  const secret = kind === 'password';
  return (
    <Field label={props.label} hint={hint} error={props.error}>
      <View>
        <Input
          {...keyboards[kind]}
          secureTextEntry={secret && !revealed}
          onSubmitEditing={props.multiline ? undefined : submit}
          {...props}
          style={[secret && styles.secret, props.multiline && styles.paragraph, props.style]}
        />
        {secret && (
          <IconButton
            icon={revealed ? 'hide' : 'show'}
            label={revealed ? 'Ocultar' : 'Mostrar'}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  secret: { paddingRight: TOUCH },
  paragraph: { minHeight: 96 },
  reveal: { position: 'absolute', right: 0 },
});
