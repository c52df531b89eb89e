import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { useLocalRecord, useRecord } from '@/hooks/records';
import { TemplateEditor } from './TemplateEditor';

export function TemplateScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: template, ...loading } = useRecord('checklist-templates', id);
  if (!template) return <WaitingScreen title="Lista de verificación" parent="/checklist-templates" {...loading} />;
  // The device's copy shows first. If the server's differs, the editor starts again from it and the user's draft.
  return <TemplateEditor key={JSON.stringify(template)} template={template} />;
}

export function NewTemplateScreen(): ReactElement {
  const { copy } = useLocalSearchParams<{ copy?: string }>();
  return <TemplateEditor copyOf={useLocalRecord('checklist-templates', copy)} />;
}
