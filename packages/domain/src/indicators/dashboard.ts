import type { InferType } from 'yup';
import { companyQuerySchema, listQuerySchema } from '../api';
import type { Day } from '../dates';
import { field } from '../fields';
import { counted, dotted, formatNumber, formatPercent } from '../text';
import { formatMonth, formatMonths, type Period } from './periods';
import type { Rates } from './rates';

export const trendLabels = {
  auditCompliancePct: 'Cumplimiento de auditorías, %',
  accidents: 'Accidentes del trabajo',
  accidentRate: 'Accidentabilidad, %',
  frequencyRate: 'Tasa de frecuencia',
  severityRate: 'Tasa de gravedad',
} as const;
export type TrendName = keyof typeof trendLabels;
export type TrendMonth = Record<TrendName, number | null> & { month: Day };

export interface Dashboard extends Period, Rates {
  commutingAccidents: number;
  auditCompliancePct: number;
  signedAudits: number;
  /** Those with a percentage: an audit with only N/A answers has none. */
  scoredAudits: number;
  activeWorkers: number;
  trainedWorkers: number;
  trainingCompletionPct: number;
  qualifiedWorkers: number;
  preventionTrainingPct: number;
  openActions: number;
  overdueActions: number;
  openAlerts: number;
  unattendedAlerts: number;
  trend: TrendMonth[];
}

export const periodQuerySchema = companyQuerySchema.shape({
  from: field.day(),
  to: field.day(),
});
export type PeriodQuery = InferType<typeof periodQuerySchema>;

export const REQUIRED_TRAINING_HOURS = 8;

export interface TrainingStanding {
  id: string;
  name: string;
  position: string;
  lastTrainedOn: Day | null;
  signedHours: number;
}

export const trainingGapQuerySchema = listQuerySchema.shape({
  companyId: field.id().required(),
  lacks: field.choice({ session: true, hours: true }),
});

export const ENTER_HOURS = 'Ingrese las horas trabajadas';

export interface Indicator {
  label: string;
  /** Null when an input is missing. */
  value: string | null;
  detail: string;
  alarming?: boolean;
  /** What to do when there is no value. */
  request?: string;
  formula: string;
  /** The formula with the real figures. */
  working: string;
}

const figure = (value: number | null): string => (value === null ? '?' : formatNumber(value, 2));

function perHours(
  { hours, missingMonths, awaitedMonth }: Rates,
  rate: number | null,
  counting: string,
  numerator: string,
): Omit<Indicator, 'label' | 'formula'> {
  const lacking = missingMonths.length > 0 ? missingMonths : awaitedMonth ? [awaitedMonth] : [];
  const why = lacking.length > 0 ? `Faltan: ${formatMonths(lacking)}` : 'Las horas suman cero';
  return {
    value: rate === null ? null : figure(rate),
    request: ENTER_HOURS,
    detail: rate === null ? why : dotted(counting, awaitedMonth && `No incluye ${formatMonth(awaitedMonth)}`),
    working: `${numerator} × 1.000.000 ÷ ${rate === null ? '?' : figure(hours)}`,
  };
}

export type IndicatorName = Extract<keyof Dashboard, `${string}Rate` | `${string}Pct` | 'openActions' | 'openAlerts'>;

/** The dashboard in words, for its cards and for the management report. */
export function describeIndicators(all: Dashboard): Record<IndicatorName, Indicator> {
  return {
    accidentRate: {
      label: 'Accidentabilidad',
      value: all.accidentRate === null ? null : `${figure(all.accidentRate)}\u00a0%`,
      request: 'Ingrese la dotación',
      detail: dotted(`${figure(all.accidents)} del trabajo`, `${figure(all.commutingAccidents)} de trayecto`),
      formula: 'Accidentes del trabajo ÷ dotación promedio × 100. Los de trayecto no entran.',
      working: `${figure(all.accidents)} ÷ ${figure(all.averageWorkers)} × 100`,
    },
    frequencyRate: {
      label: 'Frecuencia',
      formula: 'Accidentes del trabajo × 1.000.000 ÷ horas trabajadas.',
      ...perHours(all, all.frequencyRate, counted(all.ratedAccidents, 'accidente'), figure(all.ratedAccidents)),
    },
    severityRate: {
      label: 'Gravedad',
      formula: '(Días perdidos + días cargo) × 1.000.000 ÷ horas trabajadas. Los días van en el mes del accidente.',
      ...perHours(
        all,
        all.severityRate,
        counted(all.lostDays + all.chargedDays, 'día'),
        `(${figure(all.lostDays)} + ${figure(all.chargedDays)})`,
      ),
    },
    auditCompliancePct: {
      label: 'Cumplimiento',
      value: formatPercent(all.auditCompliancePct),
      detail: counted(all.signedAudits, 'auditoría firmada', 'auditorías firmadas'),
      formula:
        'Suma de los porcentajes ÷ auditorías firmadas con algún ítem aplicable. Cuenta la última versión firmada.',
      working: `${figure(all.auditCompliancePct * all.scoredAudits)} ÷ ${figure(all.scoredAudits)}`,
    },
    trainingCompletionPct: {
      label: 'Capacitación',
      value: formatPercent(all.trainingCompletionPct),
      detail: `${counted(all.activeWorkers - all.trainedWorkers, 'persona')} sin capacitar`,
      formula: 'Personas activas que asistieron a una capacitación en los 12 meses hasta hoy ÷ personas activas × 100.',
      working: `${figure(all.trainedWorkers)} ÷ ${figure(all.activeWorkers)} × 100`,
    },
    preventionTrainingPct: {
      label: 'Con sus 8 horas',
      value: formatPercent(all.preventionTrainingPct),
      detail: `${counted(all.activeWorkers - all.qualifiedWorkers, 'persona')} por completar`,
      formula:
        'Personas activas con 8 horas firmadas de prevención en los 24 meses hasta hoy ÷ personas activas × 100. No suman los tipos «Simulacro» y «Otra».',
      working: `${figure(all.qualifiedWorkers)} ÷ ${figure(all.activeWorkers)} × 100`,
    },
    openActions: {
      label: 'Acciones abiertas',
      value: figure(all.openActions),
      detail: counted(all.overdueActions, 'vencida'),
      alarming: all.overdueActions > 0,
      formula: 'Medidas correctivas que hoy siguen sin cerrar.',
      working: `${figure(all.openActions - all.overdueActions)} en plazo + ${counted(all.overdueActions, 'vencida')}`,
    },
    openAlerts: {
      label: 'Alertas abiertas',
      value: figure(all.openAlerts),
      detail: `${figure(all.unattendedAlerts)} sin atender`,
      alarming: all.unattendedAlerts > 0,
      formula: 'Alertas que hoy siguen sin resolver. De las médicas, solo las que su rol puede ver.',
      working: `${figure(all.openAlerts - all.unattendedAlerts)} en atención + ${figure(all.unattendedAlerts)} sin atender`,
    },
  };
}
