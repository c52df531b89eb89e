import type {
  AccidentState,
  AlertState,
  AuditState,
  FindingState,
  MeetingState,
  Result,
  RiskLevel,
  Severity,
  SigningState,
} from '@treile/domain';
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

export const signingTones: Record<SigningState, Tone> = {
  draft: 'neutral',
  pending_signatures: 'warning',
  signed: 'success',
};
export const meetingTones: Record<MeetingState, Tone> = { scheduled: 'info', held: 'success', cancelled: 'neutral' };

export const levelTones: Record<RiskLevel, Tone> = {
  intolerable: 'danger',
  important: 'caution',
  moderate: 'warning',
  tolerable: 'success',
};

export const alertStateTones: Record<AlertState, Tone> = {
  open: 'danger',
  acknowledged: 'warning',
  in_progress: 'info',
  resolved: 'success',
};
export const accidentStateTones: Record<AccidentState, Tone> = {
  reported: 'warning',
  investigating: 'info',
  closed: 'success',
};
