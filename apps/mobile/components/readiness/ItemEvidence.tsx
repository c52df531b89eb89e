import { formItemId, readinessLabels } from '@treile/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { useCompanyId } from '@/hooks/companies';
import { useLocalRecord } from '@/hooks/records';
import { readinessTones } from './StatusBadge';

interface ItemEvidenceProps {
  itemId: string;
}

/** What the records say of one item of a DS 44 audit. The auditor still answers it. */
export function ItemEvidence({ itemId }: ItemEvidenceProps): ReactElement | null {
  const found = useLocalRecord('readiness', useCompanyId())?.items.find(({ item }) => formItemId(item) === itemId);
  if (!found || found.status === 'check_on_site') return null;
  return (
    <AppText
      variant="small"
      tone={readinessTones[found.status]}
    >{`En Treile: ${readinessLabels[found.status].toLowerCase()}. ${found.reason}`}</AppText>
  );
}
