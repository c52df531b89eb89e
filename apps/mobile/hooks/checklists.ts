import {
  addDays,
  auditTypeLabels,
  DUE_SOON_DAYS,
  fold,
  type ChecklistTemplate,
  type InspectionSchedule,
} from '@treile/domain';
import { useMemo } from 'react';
import { byName, useCompanyId } from './companies';
import { useList, type Filters, type ListRules, type LoadedList } from './lists';
import { useLocalRecords } from './records';
import { useToday } from './today';

/** Those that the device can start an audit from. */
export function useTemplates(): ChecklistTemplate[] {
  const templates = useLocalRecords('checklist-templates');
  return useMemo(() => templates.filter(({ archivedAt }) => !archivedAt).sort(byName), [templates]);
}

const templateRules: ListRules<ChecklistTemplate> = {
  collection: 'checklist-templates',
  defaultSort: 'name',
  sorts: {
    name: ({ builtIn, type, name }) => (builtIn ? ` ${Object.keys(auditTypeLabels).indexOf(type)}` : fold(name)),
  },
  searchText: (template) => template.name,
};

export function useTemplateList(filters: Filters): LoadedList<ChecklistTemplate> {
  return useList(templateRules, filters);
}

const scheduleRules: ListRules<InspectionSchedule> = {
  collection: 'inspection-schedules',
  defaultSort: 'dueOn',
  sorts: { dueOn: (schedule) => schedule.dueOn },
  searchText: (schedule) => schedule.subject,
};

export function useSchedules(filters: Filters = {}): LoadedList<InspectionSchedule> {
  return useList(scheduleRules, { ...filters, companyId: useCompanyId() });
}

export function useDueSchedules(): InspectionSchedule[] {
  const horizon = addDays(useToday(), DUE_SOON_DAYS);
  return useSchedules().items.filter(({ dueOn }) => dueOn <= horizon);
}
