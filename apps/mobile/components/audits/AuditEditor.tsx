import { counted, dotted, type Audit } from '@treile/domain';
import { useRef, useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { TimelineDialog } from '@/components/timeline/TimelineDialog';
import { useDesktop } from '@/hooks/appearance';
import { deleteDraft } from '@/hooks/audits';
import { useNames } from '@/hooks/companies';
import { goBack } from '@/hooks/navigation';
import { confirm } from '@/services/confirm';
import { toast } from '@/services/toast';
import { AuditColumns } from './AuditColumns';
import { AuditDetailsDialog } from './AuditDetailsDialog';
import { AuditResult } from './AuditResult';
import { Checklist, type ChecklistHandle } from './Checklist';
import { SignAuditDialog } from './SignAuditDialog';
import { complianceText, progressText } from './wording';

interface AuditEditorProps {
  audit: Audit;
}

const deleteQuestion = {
  title: '¿Eliminar este borrador?',
  message: 'Se perderán sus respuestas y se retirarán los hallazgos que levantó. La eliminación queda registrada.',
  accept: 'Eliminar',
  destructive: true,
};

export function AuditEditor({ audit }: AuditEditorProps): ReactElement {
  const nameOf = useNames();
  const desktop = useDesktop();
  const checklist = useRef<ChecklistHandle>(null);
  const [dialog, setDialog] = useState<'sign' | 'details' | 'timeline'>();
  const close = (): void => setDialog(undefined);
  const unanswered = audit.itemCount - audit.answeredCount;

  const showNextUnanswered = (): void => {
    const answered = new Set(audit.answers.filter((answer) => answer.result).map((answer) => answer.itemId));
    checklist.current?.showNext((item) => !answered.has(item.id));
  };
  const sign = (): void => {
    if (unanswered === 0) return setDialog('sign');
    toast.info(`Para firmar, responda ${counted(unanswered, 'ítem pendiente', 'ítems pendientes')}.`);
    showNextUnanswered();
  };
  const remove = async (): Promise<void> => {
    if (!(await confirm(deleteQuestion))) return;
    await deleteDraft(audit);
    goBack('/audits');
  };

  return (
    <Screen
      title={audit.title}
      subtitle={dotted(progressText(audit), complianceText(audit), audit.subject || nameOf(audit.siteId))}
      parent="/audits"
      progress={audit.answeredCount / audit.itemCount}
      actions={[unanswered > 0 && { label: 'Siguiente pendiente', onPress: showNextUnanswered }]}
      primary={{ label: 'Firmar y cerrar', onPress: sign }}
      menu={[
        { label: 'Editar datos', icon: 'edit', onPress: () => setDialog('details') },
        { label: 'Historial', icon: 'history', onPress: () => setDialog('timeline') },
        { label: 'Eliminar borrador', icon: 'delete', destructive: true, onPress: remove },
      ]}
    >
      <AuditColumns auditId={audit.id} aside={desktop && <AuditResult audit={audit} />}>
        <Checklist ref={checklist} auditId={audit.id} items={audit.items} />
      </AuditColumns>
      {dialog === 'sign' && <SignAuditDialog audit={audit} onClose={close} />}
      {dialog === 'details' && <AuditDetailsDialog audit={audit} onClose={close} />}
      {dialog === 'timeline' && <TimelineDialog entityId={audit.id} onClose={close} />}
    </Screen>
  );
}
