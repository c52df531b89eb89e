import { branchOf, nodeFormSchema, nodeKindLabels, type Accident, type CauseNode } from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ChecksField } from '@/components/ui/ChecksField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormDialog } from '@/components/ui/FormDialog';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { optionsOf } from '@/components/ui/options';
import { accidentTarget } from '@/hooks/accidents';
import { textValues, useForm } from '@/hooks/form';
import { enqueue } from '@/services/queue/enqueue';
import { nodeOptions } from './nodeOptions';

interface NodeDialogProps {
  accident: Accident;
  node?: CauseNode;
  /** For a new node: what it caused. */
  effect?: CauseNode;
  onSaved: (id: string) => void;
  onClose: () => void;
}

export function NodeDialog({ accident, node, effect, onSaved, onClose }: NodeDialogProps): ReactElement {
  const { kind = effect ? 'cause' : 'fact', permanent = false, otherEffectIds = [] } = node ?? {};
  const form = useForm({
    schema: nodeFormSchema,
    draft: node ? `cause/${node.id}` : `cause-of/${(effect ?? accident).id}`,
    initial: {
      ...textValues(node ?? { parentId: effect?.id }, ['text', 'label', 'parentId']),
      kind,
      permanent,
      otherEffectIds,
    },
    async save(input): Promise<void> {
      const id = node?.id ?? randomUUID();
      await enqueue(node ? 'cause.edit' : 'cause.add', accidentTarget(accident), {
        ...input,
        ...(effect && { parentId: effect.id }),
        id,
        accidentId: accident.id,
      });
      onSaved(id);
      onClose();
    },
  });
  const branch = branchOf(accident.nodes, node?.id ?? '');
  const effects = nodeOptions(accident.nodes).filter(({ value }) => !branch.has(value));
  const { parentId, otherEffectIds: others } = form.values;
  const further = effects.filter(({ value }) => value !== parentId && !others.includes(value));
  return (
    <FormDialog
      title={node ? 'Editar el hecho' : effect ? 'Agregar una causa' : 'La lesión o el daño'}
      form={form}
      onClose={onClose}
    >
      {effect && <AppText muted>{`¿Qué fue necesario para que ocurriera «${effect.text}»?`}</AppText>}
      <TextField label="Hecho" hint="Uno solo, concreto y sin juicios." multiline {...form.field('text')} />
      <ChoiceField label="Tipo" options={optionsOf(nodeKindLabels)} {...form.field('kind')} />
      <SwitchRow label="Es permanente, no ocasional" {...form.field('permanent')} />
      {node && effects.length > 0 && (
        <SearchSelectField
          label="Es causa de"
          options={[{ value: '', label: 'Ningún otro hecho' }, ...effects]}
          {...form.field('parentId')}
        />
      )}
      {others.length > 0 && (
        <ChecksField
          label="También es causa de"
          options={effects.filter(({ value }) => others.includes(value))}
          {...form.field('otherEffectIds')}
        />
      )}
      {parentId !== '' && further.length > 0 && (
        <SearchSelectField
          label="Otro efecto de esta causa"
          hint="Opcional."
          options={further}
          value=""
          onChange={(id) => form.set({ otherEffectIds: [...others, id] })}
        />
      )}
      {parentId !== '' && (
        <TextField
          label="Texto del conector"
          hint="Opcional. Sin él dirá cadena, conjunción o disyunción."
          {...form.field('label')}
        />
      )}
    </FormDialog>
  );
}
