import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './Column';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap={4}>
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
    </Column>
  );
}
