import type { InspectionSchedule } from '@treile/domain';
import { router } from 'expo-router';
import type { Action } from '@/components/ui/Button';
import { useCan } from '@/hooks/account';
import { startAudit } from '@/hooks/audits';
import { useTemplates } from '@/hooks/checklists';
import { useLocalRecords } from '@/hooks/records';

/** Starts a schedule's audit, or goes on with the one that is under way. */
export function useInspectAction(): (schedule: InspectionSchedule) => Action | undefined {
  const mayAudit = useCan('audits.edit');
  const templates = useTemplates();
  const audits = useLocalRecords('audits');
  return ({ id: scheduleId, companyId, templateId, siteId, subject, dueOn }) => {
    const template = templates.find(({ id }) => id === templateId);
    if (!mayAudit || !template) return undefined;
    const started = audits.find(
      (audit) => audit.scheduleId === scheduleId && audit.state !== 'signed' && audit.version === 1,
    );
    const auditId = async (): Promise<string> =>
      started?.id ?? startAudit(companyId, template, { siteId, subject, scheduleId, scheduledFor: dueOn });
    return {
      label: started ? 'Continuar' : 'Inspeccionar',
      onPress: async () => router.push(`/audits/${await auditId()}`),
    };
  };
}
