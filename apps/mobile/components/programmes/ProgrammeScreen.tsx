import {
  evaluationDue,
  formatDay,
  NOTICE_DAYS,
  PROGRAMME_DAYS,
  type MeasureProgress,
  type WorkProgramme,
} from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { SignableScreen, useSignable } from '@/components/signing/SignableScreen';
import { AppText } from '@/components/ui/AppText';
import { DeadlineBadge } from '@/components/ui/DeadlineBadge';
import { Facts } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useCan } from '@/hooks/account';
import { usePublishedMatrices } from '@/hooks/notices';
import { useRead } from '@/hooks/records';
import { EvaluationDialog } from './EvaluationDialog';
import { Measures } from './Measures';
import { MonthlyProgress } from './MonthlyProgress';
import { ProgrammeDialog } from './ProgrammeDialog';

export function ProgrammeScreen(): ReactElement {
  const opened = useSignable<WorkProgramme>('work_programme');
  const { record: programme, open } = opened;
  const mayEdit = useCan('iper.edit');
  const followed =
    useRead<{ items: MeasureProgress[] }>(`/work-programmes/${programme?.id}/progress`, undefined, {
      enabled: programme?.state === 'signed',
    }).data?.items ?? [];
  const matrices = usePublishedMatrices();
  const [dialog, setDialog] = useState<'approver' | 'evaluation'>();
  if (!programme) return <WaitingScreen title="Programa de trabajo" parent="/work-programmes" {...opened} />;
  const { matrixName, approverName, dueOn, evaluatedOn, evaluation } = programme;
  const evaluateBy = evaluationDue(programme);
  const close = (): void => setDialog(undefined);
  const hasNewerMatrix = matrices.some(
    ({ id, versionId }) => id === programme.matrixId && versionId !== programme.matrixVersionId,
  );
  const body = (
    <>
      {hasNewerMatrix && (
        <Notice tone="warning" text="La matriz tiene una versión más reciente, que necesita su propio programa." />
      )}
      <Facts facts={{ Matriz: matrixName, 'Representante legal': approverName }} columns={2} />
      <Row wrap>
        <AppText>{evaluateBy ? 'Evaluación anual' : `Plazo de ${PROGRAMME_DAYS} días`}</AppText>
        <DeadlineBadge due={evaluateBy ?? dueOn} notice={NOTICE_DAYS} />
      </Row>
      {evaluatedOn && <Facts facts={{ [`Evaluación del ${formatDay(evaluatedOn)}`]: evaluation }} columns={1} />}
      {followed.length > 0 && <MonthlyProgress measures={followed} />}
    </>
  );
  return (
    <SignableScreen
      opened={opened}
      parent="/work-programmes"
      body={body}
      actions={[
        mayEdit &&
          evaluateBy !== null && {
            label: 'Registrar evaluación',
            icon: 'check',
            onPress: () => setDialog('evaluation'),
          },
      ]}
      menu={[open && { label: 'Cambiar quién aprueba', icon: 'edit', onPress: () => setDialog('approver') }]}
    >
      <Measures programme={programme} followed={followed} open={open} />
      {dialog === 'approver' && <ProgrammeDialog from={programme} onClose={close} />}
      {dialog === 'evaluation' && <EvaluationDialog programmeId={programme.id} onClose={close} />}
    </SignableScreen>
  );
}
