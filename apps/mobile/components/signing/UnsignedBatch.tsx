import { counted, dotted, signableRules, type SignableKind, type SignableRecord } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useCompanyId } from '@/hooks/companies';
import { useLocalRecords } from '@/hooks/records';
import { stepOnline } from '@/hooks/signables';
import { toast } from '@/services/toast';
import { collectionOf } from '@/services/writes/signables';
import { HandOverDialog } from './HandOverDialog';

interface UnsignedBatchProps<Of> {
  kind: SignableKind;
  only?: (record: Of) => boolean;
}

async function sendLinks(kind: SignableKind, records: SignableRecord[]): Promise<void> {
  let sent = 0;
  for (const record of records)
    if ((await stepOnline({ kind, record }, 'send')).signers.some(({ channel }) => channel)) sent += 1;
  const unreached = records.length - sent;
  toast.info(
    dotted(
      counted(sent, 'enlace enviado', 'enlaces enviados'),
      unreached > 0 && `${counted(unreached, 'persona')} sin correo`,
    ),
  );
}

/** The company's records of one kind that await their one signer, with both ways to collect them all. */
export function UnsignedBatch<Of extends SignableRecord>({
  kind,
  only = (): boolean => true,
}: UnsignedBatchProps<Of>): ReactElement | null {
  const companyId = useCompanyId();
  const [passing, setPassing] = useState(false);
  const unsigned = (useLocalRecords(collectionOf(kind)) as SignableRecord[] as Of[]).filter(
    (record) => record.companyId === companyId && record.state !== 'signed' && only(record),
  );
  if (unsigned.length === 0) return null;
  const unsent = unsigned.filter(({ signers }) =>
    signers.some(({ channel, state }) => !channel || state === 'expired'),
  );
  return (
    <>
      <Notice
        icon="sign"
        text={`${counted(unsigned.length, 'registro')} sin firmar`}
        actions={[
          { label: 'Pasar el teléfono', onPress: () => setPassing(true) },
          unsent.length > 0 && { label: 'Enviar enlaces', onPress: () => sendLinks(kind, unsent) },
        ]}
      />
      {passing && (
        <HandOverDialog
          title={signableRules[kind].title}
          records={unsigned.map(({ id }) => ({ kind, id }))}
          onClose={() => setPassing(false)}
        />
      )}
    </>
  );
}
