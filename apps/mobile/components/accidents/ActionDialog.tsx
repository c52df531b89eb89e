import type { Accident, CauseNode } from '@treile/domain';
import type { ReactElement } from 'react';
import { NewFindingDialog } from '@/components/findings/NewFindingDialog';
import { nodeOptions } from './nodeOptions';

interface ActionDialogProps {
  accident: Accident;
  cause?: CauseNode;
  onClose: () => void;
}

export function ActionDialog({ accident: { id, nodes }, cause, onClose }: ActionDialogProps): ReactElement {
  const answered = cause ?? nodes.findLast(({ kind }) => kind === 'root') ?? nodes.at(-1);
  return (
    <NewFindingDialog
      title="Medida correctiva"
      source={{ sourceType: 'investigation', sourceId: id }}
      initial={answered && { causeNodeId: answered.id }}
      causes={nodeOptions(nodes)}
      onClose={onClose}
    />
  );
}
