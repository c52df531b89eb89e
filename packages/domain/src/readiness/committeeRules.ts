import { listVacantSeats, type Committee, type Meeting } from '../committees';
import { addDays, addMonths, chileDay, daysBetween, formatDay, type Day } from '../dates';
import { formatMonths, isWithin, lastTwelveMonths, monthOf, monthsIn } from '../indicators/periods';
import { counted } from '../text';
import { verdicts, worstOf, type CompanyRecords, type Rule, type Verdict, type Workplace } from './verdict';

const { evidenced, expired, missing, onSite } = verdicts;

export const REGISTRATION_WORKING_DAYS = 15;

export const needsCommittee = ({ headcount }: Workplace): boolean => headcount > 25;

/** A committee with no site stands for the company's one site that needs it. */
function eachCommittee(judge: (committee: Committee, records: CompanyRecords) => Verdict): Rule {
  return (records) => {
    const sites = records.sites.filter(needsCommittee);
    return worstOf(
      sites.map((site) => {
        const committee = records.committees.find(
          ({ siteId, constitutedOn }) =>
            constitutedOn <= records.today && (siteId === site.id || (!siteId && sites.length === 1)),
        );
        return committee
          ? { ...judge(committee, records), records: [{ title: committee.name, path: `/committees/${committee.id}` }] }
          : missing(`No hay comité en «${site.name}».`);
      }),
    );
  };
}

function weekdaysBetween(from: Day, to: Day): number {
  return Array.from({ length: daysBetween(from, to) }, (_, index) =>
    new Date(addDays(from, index + 1)).getUTCDay(),
  ).filter((weekday) => weekday % 6).length;
}

function heldThisYear({ meetings }: Committee, today: Day): Meeting[] {
  return meetings.filter(
    ({ state, scheduledAt }) => state === 'held' && isWithin(chileDay(scheduledAt), lastTwelveMonths(today)),
  );
}

export const committeeRules = {
  constituted: eachCommittee(({ validUntil, members }, { today }) => {
    if (validUntil < today) return expired(`Terminó el ${formatDay(validUntil)}.`);
    return listVacantSeats(members).length === 0
      ? evidenced(`Vigente hasta el ${formatDay(validUntil)}.`)
      : missing('Cada parte necesita 3 titulares y 3 suplentes.');
  }),
  oriented: eachCommittee(({ members, constitutedOn }, { oriented, today }) => {
    const lacking = members.filter(({ workerId }) => !oriented.includes(workerId ?? '')).length;
    if (members.length > 0 && lacking === 0) return evidenced('Cada integrante firmó el curso.');
    return (addMonths(constitutedOn, 6) < today ? expired : missing)(
      `Firmaron el curso ${members.length - lacking} de ${counted(members.length, 'integrante')}.`,
    );
  }),
  registered: eachCommittee(({ electedOn, constitutedOn, registeredOn }) => {
    if (!registeredOn) return missing('Falta la fecha de registro en la Dirección del Trabajo.');
    const days = weekdaysBetween(electedOn ?? constitutedOn, registeredOn);
    return days > REGISTRATION_WORKING_DAYS
      ? onSite(`El registro tardó ${days} días de lunes a viernes. Descuente los feriados.`)
      : evidenced(`Registrado el ${formatDay(registeredOn)}.`);
  }),
  meetsMonthly: eachCommittee((committee, { today }) => {
    const met = heldThisYear(committee, today).map(({ scheduledAt }) => monthOf(chileDay(scheduledAt)));
    if (met.length === 0) return missing('No hay reuniones realizadas en 12 meses.');
    const skipped = monthsIn(lastTwelveMonths(today)).filter(
      (month) => month >= committee.constitutedOn && month < monthOf(today) && !met.includes(month),
    );
    return skipped.length > 0
      ? expired(`Sin reunión en ${formatMonths(skipped)}.`)
      : evidenced('Se ha reunido cada mes.');
  }),
  minutesKept: eachCommittee((committee, { today }) => {
    const held = heldThisYear(committee, today);
    const signed = held.filter(({ minutes }) => minutes?.state === 'signed').length;
    return (signed > 0 && signed === held.length ? evidenced : missing)(
      `Con acta firmada: ${signed} de ${counted(held.length, 'reunión', 'reuniones')} en 12 meses.`,
    );
  }),
} satisfies Record<string, Rule>;
