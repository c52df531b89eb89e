import { checklistItemsSchema, counted, templateFormSchema, type ChecklistTemplate } from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { archiveAction } from '@/components/ui/archiveAction';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { READING_WIDTH } from '@/constants/Layout';
import { useCan } from '@/hooks/account';
import { useGutter } from '@/hooks/appearance';
import { useForm, withEntry } from '@/hooks/form';
import { createOrEdit } from '@/services/saveOnline';
import { toast } from '@/services/toast';
import { LineDialog } from './LineDialog';
import { LineRow } from './LineRow';
import { moveLine, toItems, toLines, type Line } from './outline';
import { PasteLinesDialog } from './PasteLinesDialog';

interface TemplateEditorProps {
  /** Absent for a new one. */
  template?: ChecklistTemplate;
  copyOf?: ChecklistTemplate;
}

export function TemplateEditor({ template, copyOf }: TemplateEditorProps): ReactElement {
  const mayEdit = useCan('audits.edit');
  const editable = mayEdit && !template?.builtIn;
  const [dialog, setDialog] = useState<'paste' | Line>();
  const [initial] = useState(() => ({
    name: template?.name ?? (copyOf ? `${copyOf.name} (copia)` : ''),
    lines: toLines((template ?? copyOf)?.items ?? []),
  }));
  const form = useForm({
    schema: templateFormSchema.pick(['name']),
    draft: editable ? `template/${template?.id ?? `new/${copyOf?.id ?? ''}`}` : undefined,
    initial,
    async save({ name }): Promise<void> {
      await createOrEdit('checklist-templates', template?.id, {
        name,
        items: checklistItemsSchema.validateSync(items),
      });
      toast.success('Lista guardada.');
      router.dismissTo('/checklist-templates');
    },
  });
  const { lines } = form.values;
  const items = toItems(lines);
  const setLines = (changed: Line[]): void => {
    form.set({ lines: changed });
    setDialog(undefined);
  };
  const add = (heading: boolean) => (): void => setDialog({ id: randomUUID(), heading, text: '', reference: '' });
  const copy = mayEdit &&
    template && {
      label: 'Copiar y editar',
      icon: 'version' as const,
      onPress: () => router.push(`/checklist-templates/new?copy=${template.id}`),
    };

  return (
    <Screen
      title={template?.name ?? 'Nueva lista'}
      subtitle={`${counted(items.length, 'ítem')}${form.dirty ? ' · Cambios sin guardar' : ''}`}
      parent="/checklist-templates"
      primary={editable ? { label: 'Guardar lista', onPress: form.submit } : copy}
      menu={[
        editable && copy,
        form.dirty && { label: 'Descartar los cambios', icon: 'retry', onPress: form.discard },
        editable && template && archiveAction('checklist-templates', template),
      ]}
    >
      <Notice tone="danger" text={form.error} />
      <FlatList
        data={lines}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingHorizontal: useGutter() }]}
        ListHeaderComponent={
          editable ? (
            <Column style={styles.name}>
              <TextField label="Nombre de la lista" {...form.field('name')} />
            </Column>
          ) : null
        }
        ListFooterComponentStyle={styles.foot}
        ListFooterComponent={
          editable ? (
            <ButtonRow
              actions={[
                { label: 'Ítem', icon: 'add', onPress: add(false) },
                { label: 'Sección', icon: 'add', onPress: add(true) },
                { label: 'Pegar lista', icon: 'paste', onPress: () => setDialog('paste') },
              ]}
            />
          ) : null
        }
        renderItem={({ item: line }) => (
          <LineRow
            line={line}
            editing={
              editable
                ? { open: () => setDialog(line), move: (step) => setLines(moveLine(lines, line, step)) }
                : undefined
            }
          />
        )}
      />
      {dialog === 'paste' && (
        <PasteLinesDialog onAdd={(added) => setLines([...lines, ...added])} onClose={() => setDialog(undefined)} />
      )}
      {typeof dialog === 'object' && (
        <LineDialog
          line={dialog}
          onSave={(saved) => setLines(withEntry(lines, dialog.id, saved))}
          onRemove={dialog.text ? () => setLines(withEntry(lines, dialog.id, null)) : undefined}
          onClose={() => setDialog(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { maxWidth: READING_WIDTH, paddingTop: 12, paddingBottom: 24 },
  name: { paddingBottom: 12 },
  foot: { paddingTop: 12 },
});
