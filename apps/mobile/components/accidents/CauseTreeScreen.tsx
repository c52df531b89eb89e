import { abridge, counted, dotted, layOutTree, nodeNumber, type CauseNode } from '@treile/domain';
import { Stack, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { AboveList } from '@/components/ui/AboveList';
import type { Action } from '@/components/ui/Button';
import { PanZoom } from '@/components/ui/PanZoom';
import { Placeholder } from '@/components/ui/Placeholder';
import { accidentTarget, useAccident } from '@/hooks/accidents';
import { useCan } from '@/hooks/account';
import { confirm } from '@/services/confirm';
import { enqueue } from '@/services/queue/enqueue';
import { ActionDialog } from './ActionDialog';
import { NodeDialog } from './NodeDialog';
import { TreeDiagram } from './TreeDiagram';

/** Since iOS 26 a drag to the right goes back from anywhere on the screen, which would interrupt a pan. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function CauseTreeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: accident, ...loading } = useAccident(id);
  const open = useCan('investigations.edit') && accident?.state !== 'closed';
  const nodes = accident?.nodes;
  const diagram = useMemo(() => layOutTree(nodes ?? []), [nodes]);
  const [selectedId, setSelectedId] = useState<string>();
  const [dialog, setDialog] = useState<'add' | 'edit' | 'action'>();
  if (!accident) return <WaitingScreen title="Árbol de causas" parent="/accidents" {...loading} />;

  const box = diagram.boxes.find(({ node }) => node.id === selectedId) ?? diagram.boxes[0];
  const selected = open && box?.node;
  const close = (): void => setDialog(undefined);
  const addCause: Action = { label: 'Agregar causa', icon: 'add', onPress: () => setDialog('add') };
  const addMeasure: Action = { label: 'Agregar medida', icon: 'finding', onPress: () => setDialog('action') };
  const remove = async ({ id: nodeId, text }: CauseNode): Promise<void> => {
    const message = `«${abridge(text, 80)}». Sus causas pasan al hecho siguiente.`;
    if (await confirm({ title: '¿Quitar este hecho?', message, accept: 'Sí, quitar', destructive: true }))
      await enqueue('cause.remove', accidentTarget(accident), { id: nodeId });
  };
  return (
    <Screen
      title="Árbol de causas"
      subtitle={
        selected
          ? `Hecho ${nodeNumber(accident.nodes, selected.id)} elegido. Arrastre para recorrer.`
          : dotted(counted(accident.nodes.length, 'hecho'), 'Arrastre para recorrer')
      }
      parent={`/accidents/${id}`}
      primary={selected && (selected.kind === 'root' ? addMeasure : addCause)}
      actions={[selected && { label: 'Editar o mover', icon: 'edit', onPress: () => setDialog('edit') }]}
      menu={[
        selected && (selected.kind === 'root' ? addCause : addMeasure),
        selected && { label: 'Quitar el hecho', icon: 'delete', destructive: true, onPress: () => remove(selected) },
      ]}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <AboveList>
        <RefusalNotice recordId={id} />
      </AboveList>
      {box ? (
        <PanZoom size={diagram} focus={box}>
          <TreeDiagram diagram={diagram} selectedId={open ? box.node.id : undefined} onSelect={setSelectedId} />
        </PanZoom>
      ) : (
        <Placeholder
          icon="tree"
          text="El árbol parte de la lesión y pregunta qué fue necesario para que ocurriera."
          action={open && { label: 'Empezar por la lesión', icon: 'add', onPress: () => setDialog('add') }}
        />
      )}
      {dialog === 'add' && (
        <NodeDialog accident={accident} effect={box?.node} onSaved={setSelectedId} onClose={close} />
      )}
      {dialog === 'edit' && <NodeDialog accident={accident} node={box?.node} onSaved={setSelectedId} onClose={close} />}
      {dialog === 'action' && <ActionDialog accident={accident} cause={box?.node} onClose={close} />}
    </Screen>
  );
}
