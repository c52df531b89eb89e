import { findOwnPendingRequest, minutesRules } from '@treile/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AboveList } from '@/components/ui/AboveList';
import { LinkCard } from '@/components/ui/LinkCard';
import { useUser } from '@/hooks/account';
import { useCompanyId } from '@/hooks/companies';
import { useLocalRecords } from '@/hooks/records';

/** The company's minutes that still lack signatures. */
export function PendingMinutes(): ReactElement {
  const user = useUser();
  const companyId = useCompanyId();
  const pendingMinutes = useLocalRecords('minutes').filter(
    (minutes) => minutes.companyId === companyId && minutes.state === 'pending_signatures',
  );
  return (
    <AboveList>
      {pendingMinutes.map((minutes) => (
        <LinkCard
          key={minutes.id}
          icon="sign"
          tone="warning"
          title={
            findOwnPendingRequest(minutes.signers, user) ? 'Un acta espera su firma' : 'Acta con firmas pendientes'
          }
          detail={minutesRules.label(minutes)}
          onPress={() => router.push(`/minutes/${minutes.id}`)}
        />
      ))}
    </AboveList>
  );
}
