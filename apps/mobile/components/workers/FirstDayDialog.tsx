import { documentInForce, trainingFormSchema, type SignableKind, type Worker } from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { NoticeFields } from '@/components/notices/NoticeFields';
import { KitField } from '@/components/ppe/KitField';
import { SignInARow } from '@/components/signing/SignInARow';
import { AppText } from '@/components/ui/AppText';
import { FormDialog } from '@/components/ui/FormDialog';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useUser } from '@/hooks/account';
import { useForm } from '@/hooks/form';
import { handOut, prepareNotices, useHandouts, useNoticeDraft, usePublishedMatrices } from '@/hooks/notices';
import { deliverKit, itemsIn, useCatalogue, type Kit } from '@/hooks/ppe';
import { today } from '@/services/clock';
import { enqueue } from '@/services/queue/enqueue';

interface FirstDayDialogProps {
  worker: Worker;
  onClose: () => void;
}

const schema = trainingFormSchema.pick(['instructor', 'hours']);
const TOPIC = 'Inducción de seguridad y salud';

export function FirstDayDialog({ worker, onClose }: FirstDayDialogProps): ReactElement {
  const matrices = usePublishedMatrices();
  const catalogue = useCatalogue();
  const regulation = documentInForce(useHandouts(), 'internal_regulation');
  // Kept across attempts, so that saving again after a failure doubles nothing.
  const [made] = useState(() => new Map<SignableKind, string>());
  const [signing, setSigning] = useState(false);
  const form = useForm({
    schema,
    draft: `first-day/${worker.id}`,
    initial: {
      notice: useNoticeDraft(),
      kit: { quantities: {}, sizes: {} } as Kit,
      instructor: useUser().name,
      hours: '1',
    },
    async save(induction): Promise<void> {
      const { notice, kit } = form.values;
      const { companyId, siteId } = worker;
      const make = async (kind: SignableKind, create: () => Promise<string>): Promise<unknown> =>
        made.has(kind) || made.set(kind, await create());
      await make('risk_notice', () => prepareNotices(matrices, [worker], notice)(worker));
      if (regulation) await make('document_receipt', () => handOut(regulation, worker));
      if (itemsIn(kit, catalogue).length > 0)
        await make('ppe_delivery', () => deliverKit(worker, kit, catalogue, today()));
      await make('training_session', async () => {
        const id = randomUUID();
        await enqueue(
          'training_session.create',
          { recordId: id, label: TOPIC },
          {
            ...induction,
            id,
            companyId,
            siteId,
            topic: TOPIC,
            kind: 'induction',
            date: today(),
            attendeeIds: [worker.id],
          },
        );
        return id;
      });
      setSigning(true);
    },
  });
  if (signing) return <SignInARow records={[...made].map(([kind, id]) => ({ kind, id }))} onClose={onClose} />;
  return (
    <FormDialog title={`Primer día de ${worker.name}`} form={form} submitLabel="Empezar a firmar" onClose={onClose}>
      <Section title="1. Información de riesgos" />
      <NoticeFields crew={[worker]} {...form.field('notice')} />
      <Section title="2. Reglamento interno" />
      {regulation ? (
        <AppText>{`Entregue un ejemplar de «${regulation.title}», versión ${regulation.version}.`}</AppText>
      ) : (
        <Notice
          tone="warning"
          text="En Documentos no hay uno del tipo «Reglamento interno», así que esta firma se omite."
        />
      )}
      <Section title="3. Protección personal" />
      <KitField crew={[worker]} {...form.field('kit')} />
      <Section title="4. Inducción" />
      <TextField label="Quién la dicta" kind="name" {...form.field('instructor')} />
      <TextField label="Duración, en horas" kind="decimal" {...form.field('hours')} />
    </FormDialog>
  );
}
