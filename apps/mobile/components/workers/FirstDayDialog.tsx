import { documentInForce, trainingFormSchema, type SignableKind } from '@treile/domain';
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
import { useCompanyId } from '@/hooks/companies';
import { crewSchema } from '@/hooks/crew';
import { createInduction, type SignatureTurn } from '@/hooks/firstDay';
import { useForm } from '@/hooks/form';
import { handOut, prepareNotices, useHandouts, useNoticeDraft, usePublishedMatrices } from '@/hooks/notices';
import { deliverKit, itemsIn, useCatalogue, type Kit } from '@/hooks/ppe';
import { useRoster } from '@/hooks/workers';
import { today } from '@/services/clock';
import { CrewField } from './CrewField';

interface FirstDayDialogProps {
  workerIds: string[];
  onClose: () => void;
}

const schema = crewSchema.concat(trainingFormSchema.pick(['instructor', 'hours']));

export function FirstDayDialog({ workerIds, onClose }: FirstDayDialogProps): ReactElement {
  const companyId = useCompanyId();
  const roster = useRoster();
  const matrices = usePublishedMatrices();
  const catalogue = useCatalogue();
  const regulation = documentInForce(useHandouts(), 'internal_regulation');
  // Kept across attempts, so that saving again after a failure creates no duplicates.
  const [createdIds] = useState(() => new Map<string, string>());
  const [turns, setTurns] = useState<SignatureTurn[]>();

  async function createOnce(key: string, create: () => Promise<string>): Promise<string> {
    const recordId = createdIds.get(key) ?? (await create());
    createdIds.set(key, recordId);
    return recordId;
  }

  const form = useForm({
    schema,
    draft: `first-day/${workerIds[0] ?? companyId}`,
    initial: {
      workerIds,
      notice: useNoticeDraft(),
      kit: { quantities: {}, sizes: {} } as Kit,
      instructor: useUser().name,
      hours: '1',
    },
    async save({ instructor, hours }): Promise<void> {
      const { notice, kit } = form.values;
      const createNotice = prepareNotices(matrices, crew, notice);
      const inductionId = await createOnce('induction', () => createInduction(companyId, crew, { instructor, hours }));
      const allTurns: SignatureTurn[] = [];
      for (const worker of crew) {
        const addTurn = async (kind: SignableKind, create: () => Promise<string>): Promise<void> => {
          allTurns.push({ kind, workerId: worker.id, recordId: await createOnce(`${kind}/${worker.id}`, create) });
        };
        await addTurn('risk_notice', () => createNotice(worker));
        if (regulation) await addTurn('document_receipt', () => handOut(regulation, worker));
        if (itemsIn(kit, catalogue).length > 0)
          await addTurn('ppe_delivery', () => deliverKit(worker, kit, catalogue, today()));
        allTurns.push({ kind: 'training_session', workerId: worker.id, recordId: inductionId });
      }
      setTurns(allTurns);
    },
  });
  const crew = roster.filter(({ id }) => form.values.workerIds.includes(id));
  if (turns) return <SignInARow turns={turns} onClose={onClose} />;
  return (
    <FormDialog title="Primer día" form={form} submitLabel="Empezar a firmar" onClose={onClose}>
      <CrewField label="Quiénes ingresan" {...form.field('workerIds')} />
      <Section title="1. Información de riesgos" />
      <NoticeFields crew={crew} {...form.field('notice')} />
      <Section title="2. Reglamento interno" />
      {regulation ? (
        <AppText>{`Entregue un ejemplar de «${regulation.title}», versión ${regulation.version}.`}</AppText>
      ) : (
        <Notice
          tone="warning"
          text="Esta firma se omite. Para pedirla, suba el reglamento en Documentos y elíjale el tipo «Reglamento interno»."
        />
      )}
      <Section title="3. Protección personal" />
      <KitField crew={crew} {...form.field('kit')} />
      <Section title="4. Inducción" />
      <TextField label="Quién la dicta" kind="name" {...form.field('instructor')} />
      <TextField label="Duración, en horas" kind="decimal" {...form.field('hours')} />
    </FormDialog>
  );
}
