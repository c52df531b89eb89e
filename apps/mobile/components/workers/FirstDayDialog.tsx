import { documentInForce, trainingFormSchema } from '@treile/domain';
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
import { usePrepareFirstDay, type SignatureTurn } from '@/hooks/firstDay';
import { useForm } from '@/hooks/form';
import { useHandouts, useNoticeDraft, usePublishedMatrices } from '@/hooks/notices';
import type { Kit } from '@/hooks/ppe';
import { useRoster } from '@/hooks/workers';
import { CrewField } from './CrewField';

interface FirstDayDialogProps {
  workerIds: string[];
  onClose: () => void;
}

const schema = crewSchema.concat(trainingFormSchema.pick(['instructor', 'hours']));

export function FirstDayDialog({ workerIds, onClose }: FirstDayDialogProps): ReactElement {
  const companyId = useCompanyId();
  const roster = useRoster();
  const hasPublishedMatrix = usePublishedMatrices().length > 0;
  const regulation = documentInForce(useHandouts(), 'internal_regulation');
  const prepareFirstDay = usePrepareFirstDay();
  const [turns, setTurns] = useState<SignatureTurn[]>();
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
      setTurns(await prepareFirstDay(crew, { notice, kit, instructor, hours }));
    },
  });
  const crew = roster.filter(({ id }) => form.values.workerIds.includes(id));
  if (turns) return <SignInARow turns={turns} onClose={onClose} />;
  return (
    <FormDialog title="Primer día" form={form} submitLabel="Empezar a firmar" onClose={onClose}>
      <CrewField label="Quiénes ingresan" {...form.field('workerIds')} />
      <Section title="1. Información de riesgos" />
      {hasPublishedMatrix ? (
        <NoticeFields crew={crew} {...form.field('notice')} />
      ) : (
        <Notice
          tone="warning"
          text="Esta firma se omite, porque los riesgos salen de la matriz IPER y aún no hay una publicada."
        />
      )}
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
