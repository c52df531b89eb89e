import { signableRules, type SignableKind, type SignableRecord, type SignatureRequest } from '@treile/domain';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { HeadingProps } from '@/components/shell/headingProps';
import { Screen } from '@/components/shell/Screen';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { TimelineCard } from '@/components/timeline/TimelineCard';
import { archiveAction } from '@/components/ui/archiveAction';
import type { Actions } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { useCan } from '@/hooks/account';
import { goBack } from '@/hooks/navigation';
import { useRecord, type LoadedRecord } from '@/hooks/records';
import { contentFor, sendSigningLinks, signingTarget, stepOnline, type Signing } from '@/hooks/signables';
import { confirm } from '@/services/confirm';
import { enqueue } from '@/services/queue/enqueue';
import { collectionOf } from '@/services/writes/signables';
import { ProofCard } from './ProofCard';
import { SignerDialog } from './SignerDialog';
import { SignerList } from './SignerList';
import { SigningBadges } from './SigningBadges';
import { StatementView } from './StatementView';

export interface OpenedSignable<Of extends SignableRecord> extends LoadedRecord<Of> {
  kind: SignableKind;
  /** The role may edit it, and its text is not frozen or sealed. */
  open: boolean;
  hasSignatures: boolean;
}

/** The record that the screen's URL names. */
export function useSignable<Of extends SignableRecord>(kind: SignableKind): OpenedSignable<Of> {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { drafted, edit } = signableRules[kind];
  const awaiting = ({ proof, signers }: SignableRecord): boolean =>
    proof ? !proof.pdfKey : signers.some(({ state, channel, sentAt }) => state === 'pending' && channel && !sentAt);
  const loaded = useRecord(collectionOf(kind), id, awaiting) as LoadedRecord<SignableRecord> as LoadedRecord<Of>;
  const open = useCan(edit) && loaded.record?.state === (drafted ? 'draft' : 'pending_signatures');
  return { ...loaded, kind, open, hasSignatures: loaded.record?.signers.some(({ signedAt }) => signedAt) ?? false };
}

interface SignableScreenProps extends Pick<HeadingProps, 'primary' | 'actions' | 'menu'> {
  opened: OpenedSignable<SignableRecord>;
  parent: Href;
  signerDetail?: (signer: SignatureRequest) => string | undefined;
  /** Stands in for the statement, for a record that shows itself better. */
  body?: ReactNode;
  children?: ReactNode;
}

const questions = {
  send: {
    title: '¿Enviar a firma?',
    message: 'El texto y quienes firman quedan fijos. Cada firmante con correo recibirá su enlace.',
    accept: 'Enviar',
  },
  withdraw: {
    title: '¿Devolver a borrador?',
    message: 'Se anulan los enlaces y las firmas ya recibidas. Queda registrado.',
    accept: 'Sí, devolver',
    destructive: true,
  },
  versions: {
    title: '¿Crear una nueva versión?',
    message: 'Habrá que firmarla de nuevo. Esta sigue vigente hasta entonces.',
    accept: 'Crear',
  },
  delete: {
    title: '¿Eliminar este registro?',
    message: 'Nadie lo ha firmado. La eliminación queda registrada.',
    accept: 'Sí, eliminar',
    destructive: true,
  },
};

function lifeCycle(
  signing: Signing,
  { open, hasSignatures }: OpenedSignable<SignableRecord>,
  mayEdit: boolean,
  parent: Href,
): Actions {
  const { kind, record } = signing;
  const show = (id: string | null): void => router.push(`/${collectionOf(kind)}/${id}` as Href);
  const asking = (step: keyof typeof questions, act: () => Promise<unknown>) => async (): Promise<unknown> =>
    (await confirm(questions[step])) && act();
  return [
    mayEdit &&
      !open &&
      record.state === 'pending_signatures' && {
        label: 'Devolver a borrador',
        icon: 'retry',
        onPress: asking('withdraw', () => stepOnline(signing, 'withdraw')),
      },
    mayEdit &&
      record.proof &&
      !record.nextId && {
        label: 'Crear nueva versión',
        icon: 'version',
        onPress: asking('versions', async () => show((await stepOnline(signing, 'versions')).id)),
      },
    record.nextId !== null && { label: 'Ver versión siguiente', icon: 'file', onPress: () => show(record.nextId) },
    record.previousId !== null && {
      label: 'Ver versión anterior',
      icon: 'file',
      onPress: () => show(record.previousId),
    },
    mayEdit && record.proof && archiveAction(collectionOf(kind), record),
    open &&
      !hasSignatures && {
        label: 'Eliminar',
        icon: 'delete',
        destructive: true,
        onPress: asking('delete', () =>
          enqueue(`${kind}.delete`, signingTarget(signing), {}).then(() => goBack(parent)),
        ),
      },
  ];
}

/** The screen of any record that people sign: what it says, who has signed, its PDF and its history. */
export function SignableScreen({
  opened,
  parent,
  primary,
  actions,
  menu = [],
  signerDetail,
  body,
  children,
}: SignableScreenProps): ReactElement {
  const { kind, record } = opened;
  const rules = signableRules[kind];
  const mayEdit = useCan(rules.edit);
  const [signer, setSigner] = useState<SignatureRequest>();
  if (!record) return <WaitingScreen title={rules.title} parent={parent} {...opened} />;
  const signing = { kind, record };
  const [only, another] = record.signers;
  const usual =
    record.state === 'draft'
      ? {
          label: 'Enviar a firma',
          onPress: async (): Promise<unknown> => (await confirm(questions.send)) && sendSigningLinks(signing),
        }
      : only &&
        !another &&
        !only.signedAt && { label: 'Firmar aquí', icon: 'sign' as const, onPress: () => setSigner(only) };
  return (
    <Screen
      title={rules.title}
      subtitle={rules.label(record)}
      parent={parent}
      primary={primary ?? (mayEdit && usual)}
      actions={actions}
      menu={[...menu, ...lifeCycle(signing, opened, mayEdit, parent)]}
    >
      <Page aside={<TimelineCard entityId={record.id} />}>
        <RefusalNotice recordId={record.id} />
        {record.state === 'signed' && <ProofCard proof={record.proof} title={rules.title} version={record.version} />}
        <Card roomy>
          <Row wrap>
            <SigningBadges record={record} />
          </Row>
          {body ?? <StatementView content={contentFor(signing)} />}
        </Card>
        <SignerList {...signing} detailOf={signerDetail} />
        {children}
      </Page>
      {signer && <SignerDialog {...signing} signer={signer} onClose={() => setSigner(undefined)} />}
    </Screen>
  );
}
