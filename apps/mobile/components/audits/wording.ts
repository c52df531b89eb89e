import { formatPercent, type AuditTally, type AuditType } from '@treile/domain';

export function progressText({ answeredCount, itemCount }: AuditTally): string {
  return `${answeredCount} de ${itemCount}`;
}

export function complianceText({ compliancePct }: AuditTally): string | undefined {
  return compliancePct === null ? undefined : formatPercent(compliancePct);
}

const subjectLabels: Partial<Record<AuditType, string>> = {
  machinery: 'Máquina o equipo',
  ocs: 'Persona y tarea observadas',
};

export function subjectLabel(type: AuditType): string {
  return subjectLabels[type] ?? 'Área, equipo o persona';
}
