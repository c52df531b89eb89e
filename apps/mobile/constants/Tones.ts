import type { AuditState, FindingState, Result, Severity } from '@treile/domain';
import type { Tone } from './Colors';

export const resultTones: Record<Result, Tone> = { complies: 'success', fails: 'danger', na: 'neutral' };
export const severityTones: Record<Severity, Tone> = { low: 'warning', medium: 'caution', high: 'danger' };
export const auditStateTones: Record<AuditState, Tone> = { draft: 'neutral', in_progress: 'info', signed: 'success' };

export const findingStateTones: Record<FindingState, Tone> = {
  open: 'neutral',
  in_progress: 'info',
  overdue: 'danger',
  closed: 'success',
};
