import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { SubmitContext } from '@/contexts/SubmitContext';
import type { FormStatus } from '@/hooks/form';
import { AuthPage, type AuthPageProps } from './AuthPage';

interface AuthFormProps extends AuthPageProps {
  form: FormStatus;
  submitLabel: string;
  /** Label to destination. */
  links: Record<string, Href>;
}

export function AuthForm({ form, submitLabel, links, children, ...page }: AuthFormProps): ReactElement {
  return (
    <AuthPage {...page}>
      <SubmitContext value={form.submit}>{children}</SubmitContext>
      <Notice tone="danger" text={form.error} />
      <Button label={submitLabel} busy={form.submitting} onPress={form.submit} />
      <Column gap={0}>
        {Object.entries(links).map(([label, href]) => (
          <Button key={label} kind="plain" label={label} onPress={() => router.navigate(href)} />
        ))}
      </Column>
    </AuthPage>
  );
}
