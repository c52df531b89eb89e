import { attentionKinds, describeDue, dotted, type AttentionKind, type AttentionLine } from '@treile/domain';
import type { ReactElement } from 'react';
import { LinkCard } from '@/components/ui/LinkCard';
import type { IconName } from '@/constants/Icons';
import { openPath } from '@/hooks/navigation';
import { useMinute } from '@/hooks/today';

interface AttentionCardProps {
  line: AttentionLine;
}

const kindIcons: Record<AttentionKind, IconName> = {
  urgentSteps: 'accident',
  alert: 'alert',
  claim: 'clock',
  finding: 'finding',
  inspection: 'audit',
  programme: 'programme',
  evaluation: 'programme',
  committee: 'people',
  registration: 'people',
  uninformed: 'notice',
  matrix: 'table',
  document: 'file',
  declined: 'sign',
  signature: 'sign',
  ppe: 'ppe',
};

export function AttentionCard({ line }: AttentionCardProps): ReactElement {
  const { kind, title, path } = line;
  const { text, late } = describeDue(line, useMinute());
  return (
    <LinkCard
      icon={kindIcons[kind]}
      tone={late || kind === 'alert' || kind === 'urgentSteps' ? 'danger' : 'warning'}
      title={title}
      detail={dotted(attentionKinds[kind].label, text)}
      onPress={() => openPath(path)}
    />
  );
}
