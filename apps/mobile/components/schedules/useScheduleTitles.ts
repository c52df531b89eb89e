import { dotted, type InspectionSchedule } from '@treile/domain';
import { useTemplates } from '@/hooks/checklists';
import { useNames } from '@/hooks/companies';

export function useScheduleTitles(): (schedule: InspectionSchedule) => { title: string; detail: string } {
  const templates = useTemplates();
  const nameOf = useNames();
  return ({ templateId, siteId, subject }) => ({
    title: templates.find(({ id }) => id === templateId)?.name ?? 'Inspección',
    detail: dotted(nameOf(siteId), subject),
  });
}
