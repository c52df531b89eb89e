import { dotted, formatDay, type SignableRecord } from '@treile/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { SigningBadges } from '@/components/signing/SigningBadges';
import type { SignableListing } from '@/components/signing/SignableList';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button, type Actions } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { LinkCard } from '@/components/ui/LinkCard';
import { Section } from '@/components/ui/Section';
import { useSignables } from '@/hooks/signables';

interface WorkerRecordsProps<Of extends SignableRecord> extends SignableListing<Of> {
  title: string;
  worker: { id: string; name: string };
  action?: Actions[number];
}

/** One kind of a worker's signed records. Each opens with its PDF. */
export function WorkerRecords<Of extends SignableRecord>({
  title,
  worker,
  action,
  rules,
  describe,
}: WorkerRecordsProps<Of>): ReactElement {
  const { items, loading, error, loadMore } = useSignables(rules, { workerId: worker.id });
  return (
    <Section title={title} action={action}>
      {items.length === 0 && !loading && (
        <AppText muted>{error ? 'No se pudieron cargar los registros.' : 'Sin registros.'}</AppText>
      )}
      {items.map((record) => {
        const described = describe(record);
        const awaitsOthers =
          record.state !== 'signed' &&
          record.signers.some(({ workerId, signedAt }) => workerId === worker.id && signedAt);
        return (
          <LinkCard
            key={record.id}
            icon={record.pdfKey ? 'seal' : 'sign'}
            title={described.title === worker.name ? described.detail : described.title}
            detail={dotted(formatDay(described.day), record.proof && `PDF ${record.proof.folio}`)}
            onPress={() => router.push(`/${rules.collection}/${record.id}` as Href)}
          >
            <Column gap={4} style={{ alignItems: 'flex-end' }}>
              {awaitsOthers ? <Badge label="Firmó" tone="success" /> : <SigningBadges record={record} />}
            </Column>
          </LinkCard>
        );
      })}
      {loadMore && <Button kind="outlined" label="Ver anteriores" onPress={loadMore} />}
    </Section>
  );
}
