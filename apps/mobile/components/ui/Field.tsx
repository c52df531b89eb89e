import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { InvalidFieldsContext } from '@/contexts/InvalidFieldsContext';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  const view = useRef<View>(null);
  const invalidFields = use(InvalidFieldsContext);
  useEffect(() => {
    const element = view.current;
    if (!error || !element) return undefined;
    invalidFields?.add(element);
    return () => void invalidFields?.delete(element);
  }, [error, invalidFields]);
  return (
    <View ref={view} collapsable={false} style={{ gap: 4 }}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="small" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" muted>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
