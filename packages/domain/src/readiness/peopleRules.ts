import { addMonths, formatDay } from '../dates';
import { counted, formatNumber } from '../text';
import { verdicts, type CompanyRecords, type RecordLink, type Rule, type Verdict } from './verdict';

const { evidenced, expired, missing } = verdicts;

const persons = (count: number): string => counted(count, 'persona');
const noRoster = missing('No hay personas en la nómina.');
const notices = { title: 'Información de riesgos', path: '/risk-notices' };
const deliveries = { title: 'Entregas de EPP', path: '/ppe-deliveries' };
const sessions = { title: 'Capacitaciones', path: '/training-sessions' };

function ofEquipped(
  source: RecordLink,
  lacking: (ppe: CompanyRecords['ppe']) => number,
  lack: string,
  have: string,
): Rule {
  return ({ ppe, people }) => {
    if (ppe.equipped === 0) return missing('No hay entregas de EPP.');
    return lacking(ppe) > 0
      ? missing(`${persons(lacking(ppe))} ${lack}.`, source)
      : evidenced(`${formatNumber(ppe.equipped)} de ${persons(people.active)} ${have}.`, source);
  };
}

const ppeSigned = ofEquipped(
  deliveries,
  ({ unsigned }) => unsigned,
  'con una entrega sin firmar',
  'con su entrega sin costo firmada',
);

export const peopleRules = {
  ppeGiven: (records): Verdict | null =>
    records.ppe.overdue > 0
      ? expired(`${persons(records.ppe.overdue)} con EPP que ya debió reponerse.`, deliveries)
      : ppeSigned(records),
  ppeCertified: ofEquipped(
    deliveries,
    ({ uncertified }) => uncertified,
    'con EPP sin certificación anotada',
    'con la certificación de cada elemento anotada',
  ),
  ppeTraining: ofEquipped(
    sessions,
    ({ equipped, trained }) => equipped - trained,
    'con EPP y sin una hora firmada sobre su uso',
    'con una hora firmada sobre su uso',
  ),
  ppeResults: ofEquipped(
    sessions,
    ({ equipped, tested }) => equipped - tested,
    'con EPP y sin resultado de evaluación',
    'con resultado de evaluación',
  ),
  risksTold({ people: { active, uninformed, outdated } }): Verdict {
    if (active === 0) return noRoster;
    if (uninformed > 0) return missing(`${persons(uninformed)} sin su información de riesgos firmada.`, notices);
    return outdated > 0
      ? expired(`Cambió el cargo o los riesgos de ${persons(outdated)}.`, notices)
      : evidenced(`${persons(active)} con su información firmada y al día.`, notices);
  },
  noticesComplete({ people: { active, uninformed, thinlyInformed } }): Verdict {
    if (active === uninformed) return missing('Nadie ha firmado su información de riesgos.');
    const parts = 'lugar de trabajo, procedimientos, sustancias y emergencias';
    return thinlyInformed > 0
      ? missing(`La de ${persons(thinlyInformed)} no cubre todo: ${parts}.`, notices)
      : evidenced(`Las firmadas cubren riesgos, ${parts}.`, notices);
  },
  eightHours({ people: { active, qualified } }): Verdict {
    if (active === 0) return noRoster;
    return qualified < active
      ? missing(`${persons(active - qualified)} sin 8 horas firmadas en 24 meses.`, sessions)
      : evidenced(`${persons(active)} con 8 horas firmadas en 24 meses.`, sessions);
  },
  yearlyDrill({ lastDrill, today }): Verdict {
    if (!lastDrill) return missing('No hay un simulacro con su lista cerrada.');
    const { id, date } = lastDrill;
    return (addMonths(date, 12) < today ? expired : evidenced)(`El último fue el ${formatDay(date)}.`, {
      title: 'Simulacro',
      path: `/training-sessions/${id}`,
    });
  },
} satisfies Record<string, Rule>;
