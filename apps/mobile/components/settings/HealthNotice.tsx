import { healthWarnings, type Health } from '@treile/domain';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useCan } from '@/hooks/account';
import { useRead } from '@/hooks/records';

/** For administrators: a failed or late backup, or a seal about to expire. */
export function HealthNotice(): ReactElement {
  const { data } = useRead<Health>('/health', undefined, { enabled: useCan('organization.keep') });
  const warnings = data ? healthWarnings(data) : [];
  return (
    <Notice
      tone="danger"
      text={warnings.length > 0 ? `${warnings.join(' ')} Avise a quien opera el servidor.` : undefined}
    />
  );
}
