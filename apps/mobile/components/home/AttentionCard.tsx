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
  alert: 'alert',
  claim: 'clock',
  finding: 'finding',
  inspection: 'audit',
  programme: 'programme',
  evaluation: 'programme',
  committee: 'people',
  matrix: 'table',
  document: 'file',
  signature: 'sign',
  ppe: 'ppe',
};

export function AttentionCard({ line }: AttentionCardProps): ReactElement {
  const { kind, title, label, path } = line;
  const { text, late } = describeDue(line, useMinute());
  return (
    <LinkCard
      icon={kindIcons[kind]}
      tone={late || kind === 'alert' ? 'danger' : 'warning'}
      title={title}
      detail={dotted(label ?? attentionKinds[kind].label, text)}
      onPress={() => openPath(path)}
    />
  );
}
