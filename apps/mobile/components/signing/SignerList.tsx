import { dotted, formatInstant, signableRules, type Channel, type SignatureRequest } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { ActionMenu } from '@/components/ui/ActionMenu';
import type { Actions } from '@/components/ui/Button';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { LinkCard } from '@/components/ui/LinkCard';
import { Section } from '@/components/ui/Section';
import { useCan, useOrganization } from '@/hooks/account';
import { useLocalRecords } from '@/hooks/records';
import { sendSigningLinks, type Signing } from '@/hooks/signables';
import { api } from '@/services/api';
import { sendNow } from '@/services/queue/sender';
import { sendOnline } from '@/services/saveOnline';
import { LinkDialog } from './LinkDialog';
import { RequestBadge } from './RequestBadge';
import { SignerDialog } from './SignerDialog';

interface SignerListProps extends Signing {
  detailOf?: (signer: SignatureRequest) => string | undefined;
}

/** Who has signed and who is missing, with every way of getting a signature. */
export function SignerList({ detailOf, ...signing }: SignerListProps): ReactElement | null {
  const { signers } = signing.record;
  const mayAsk = useCan(signableRules[signing.kind].edit);
  const smsAvailable = useOrganization()?.smsAvailable;
  const workers = useLocalRecords('workers');
  const [opened, setOpened] = useState<{ signer: SignatureRequest; url?: string }>();
  const close = (): void => setOpened(undefined);
  const signed = signers.filter(({ signedAt }) => signedAt).length;
  if (signers.length === 0) return null;

  const actionsFor = (signer: SignatureRequest): Actions => {
    const path = `/signature-requests/${signer.id}`;
    const { email = signer.signerEmail, phone = signer.signerPhone } =
      workers.find(({ id }) => id === signer.workerId) ?? {};
    const send = (channel: Channel) => (): Promise<unknown> =>
      sendNow().then(() => sendOnline('post', `${path}/send`, { channel }));
    const verb = signer.channel ? 'Reenviar' : 'Enviar';
    return [
      { label: 'Firmar en este equipo', icon: 'sign', onPress: () => setOpened({ signer }) },
      {
        label: 'Código QR o enlace',
        icon: 'qr',
        onPress: () =>
          sendNow()
            .then(() => api.post<{ url: string }>(`${path}/link`))
            .then(({ url }) => setOpened({ signer, url })),
      },
      email !== null && { label: `${verb} por correo`, icon: 'mail', onPress: send('email') },
      smsAvailable && phone !== null && { label: `${verb} por SMS`, icon: 'note', onPress: send('sms') },
    ];
  };

  return (
    <Section
      title={`Firmas: ${signed} de ${signers.length}`}
      action={
        mayAsk &&
        signed < signers.length &&
        signers.length > 1 && { label: 'Enviar enlaces', icon: 'mail', onPress: () => sendSigningLinks(signing) }
      }
    >
      <ExpandableList
        items={signers}
        initialCount={30}
        moreLabel="Ver más"
        renderItem={(signer) => (
          <LinkCard
            key={signer.id}
            title={signer.signerName}
            detail={
              signer.declineReason ??
              dotted(signer.signedAt ? formatInstant(signer.signedAt) : signer.capacity, detailOf?.(signer))
            }
          >
            <RequestBadge request={signer} />
            {mayAsk && !signer.signedAt && <ActionMenu label="Pedir la firma" actions={actionsFor(signer)} />}
          </LinkCard>
        )}
      />
      {opened &&
        (opened.url ? (
          <LinkDialog signerName={opened.signer.signerName} url={opened.url} onClose={close} />
        ) : (
          <SignerDialog {...signing} signer={opened.signer} onClose={close} />
        ))}
    </Section>
  );
}
