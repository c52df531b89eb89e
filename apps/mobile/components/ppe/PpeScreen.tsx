import { chileDay, counted, ppeRules, type PpeDelivery, type PpeReplacement } from '@treile/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { SignableList, type SignableListing } from '@/components/signing/SignableList';
import { UnsignedBatch } from '@/components/signing/UnsignedBatch';
import { AboveList } from '@/components/ui/AboveList';
import { LinkCard } from '@/components/ui/LinkCard';
import { useCompanyId } from '@/hooks/companies';
import { isBlank, usePages, useUrlFilters } from '@/hooks/lists';
import { signableListRules, useSignables } from '@/hooks/signables';
import { DeliveryDialog } from './DeliveryDialog';

export const ppeListing: SignableListing<PpeDelivery> = {
  rules: signableListRules('ppe_delivery', ({ deliveredAt }) => deliveredAt),
  noun: 'Entrega',
  describe: (delivery) => ({
    title: delivery.signers[0]?.signerName ?? '',
    detail: ppeRules.label(delivery),
    day: chileDay(delivery.deliveredAt),
  }),
};

export function PpeScreen(): ReactElement {
  const [filters] = useUrlFilters();
  const companyId = useCompanyId();
  const deliveries = useSignables(ppeListing.rules, filters);
  const due = usePages<PpeReplacement>('/ppe-replacements', { companyId }).items.length;
  const [dialog, setDialog] = useState<'deliver'>();
  const close = (): void => setDialog(undefined);
  const add = { label: 'Nueva entrega', icon: 'add' as const, onPress: () => setDialog('deliver') };
  return (
    <Screen
      title="EPP"
      primary={!isBlank(deliveries, filters) && add}
      actions={[{ label: 'Catálogo', icon: 'list', onPress: () => router.push('/ppe-items') }]}
    >
      <AboveList>
        <UnsignedBatch kind="ppe_delivery" />
        {due > 0 && (
          <LinkCard
            icon="retry"
            tone="warning"
            title={counted(due, 'elemento por reponer', 'elementos por reponer')}
            onPress={() => router.push('/ppe-replacements')}
          />
        )}
      </AboveList>
      <SignableList
        {...ppeListing}
        list={deliveries}
        empty={{ icon: 'ppe', text: 'Registre la entrega de EPP a una persona o a toda una cuadrilla.', action: add }}
      />
      {dialog === 'deliver' && <DeliveryDialog onClose={close} />}
    </Screen>
  );
}
