import {
  accidentKindLabels,
  accidentStateLabels,
  chileDay,
  chileTime,
  dotted,
  formatHalfYear,
  formatMonth,
  formatMonths,
  formatPeriod,
  isLostTime,
  monthsFrom,
  monthsIn,
  ratesFor,
  sexLabels,
  type AccidentKind,
  type Day,
  type Exposure,
  type Injury,
  type Rates,
} from '@treile/domain';
import { Op } from 'sequelize';
import { Accidents, Workers, type AccidentRow } from '../../database/models';
import type { Scope } from '../../services/context';
import { withinDays } from '../../services/listPage';
import { findAllOwned, groupBy } from '../../services/records';
import { buildCompanySheets } from '../../services/sheets/companySheets';
import type { SheetCell, SheetSpec } from '../../services/sheets/sheet';
import { lookUpNames } from '../../services/signing/parties';
import { accidentsIn, exposuresOf, type CompanyPeriod } from './inputs';

const listings: Record<string, AccidentKind[]> = {
  Accidentes: ['work', 'commuting'],
  Incidentes: ['incident'],
  Enfermedades: ['disease'],
};

const eventColumns = {
  Fecha: 12,
  Hora: 8,
  Tipo: 24,
  Persona: 28,
  RUT: 14,
  Sexo: 10,
  Cargo: 20,
  'Centro de trabajo': 22,
  Descripción: 50,
  Gravedad: 12,
  'Días perdidos': 11,
  'Días cargo': 10,
  'Folio de la denuncia': 14,
  Investigación: 17,
};
const rateColumns = {
  Período: 24,
  Sexo: 16,
  'Dotación promedio': 12,
  'Horas trabajadas': 13,
  'Accidentes con tiempo perdido': 17,
  'Días perdidos': 11,
  'Días cargo': 10,
  'Accidentabilidad (%)': 18,
  Frecuencia: 13,
  Gravedad: 14,
  Nota: 44,
};
const rateFormulas = {
  'Accidentabilidad (%)':
    'Accidentes del trabajo con tiempo perdido ÷ dotación promedio × 100. Los de trayecto no entran.',
  Frecuencia: 'Accidentes del trabajo con tiempo perdido × 1.000.000 ÷ horas trabajadas.',
  Gravedad: '(Días perdidos + días cargo) × 1.000.000 ÷ horas trabajadas.',
};

const toCountCell = (value: number | null): SheetCell => (value === null ? null : { number: value, format: '#,##0' });
const toDecimalCell = (value: number | null): SheetCell =>
  value === null ? null : { number: Number(value.toFixed(2)), format: '#,##0.00' };

async function eventSheets(scope: Scope, { companyId, ...period }: CompanyPeriod): Promise<SheetSpec[]> {
  const rows = await findAllOwned(scope, Accidents, {
    where: { companyId, [Op.and]: withinDays('chile_day(occurred_at)', period) },
    order: ['occurredAt'],
  });
  const people = groupBy(
    await findAllOwned(scope, Workers, { where: { id: rows.flatMap(({ workerId }) => workerId ?? []) } }),
    ({ id }) => id,
  );
  const nameOf = await lookUpNames(
    scope,
    rows.map(({ siteId }) => siteId),
  );
  const cells = (row: AccidentRow): SheetCell[] => {
    const { name = null, rut = null, sex = null, position = null } = people.get(row.workerId ?? '')?.[0] ?? {};
    return [
      { day: chileDay(row.occurredAt) },
      chileTime(row.occurredAt),
      accidentKindLabels[row.kind],
      name,
      rut,
      sex && sexLabels[sex],
      position,
      nameOf(row.siteId),
      row.description,
      row.fatal ? 'Fatal' : row.criteria.length > 0 ? 'Grave' : null,
      row.lostDays,
      row.chargedDays,
      row.diatFolio,
      accidentStateLabels[row.state],
    ];
  };
  return Object.entries(listings).map(([name, kinds]) => ({
    name,
    columns: eventColumns,
    rows: rows.filter(({ kind }) => kinds.includes(kind)).map(cells),
  }));
}

function rateCells(rates: Rates): SheetCell[] {
  const { averageWorkers, missingMonths, awaitedMonth } = rates;
  const note = dotted(
    missingMonths.length > 0 && `Faltan horas: ${formatMonths(missingMonths)}`,
    awaitedMonth && `Días, frecuencia y gravedad sin ${formatMonth(awaitedMonth)}, aún sin horas`,
    !averageWorkers && 'Falta la dotación',
  );
  return [
    toDecimalCell(averageWorkers),
    ...[rates.hours, rates.accidents, rates.lostDays, rates.chargedDays].map(toCountCell),
    ...[rates.accidentRate, rates.frequencyRate, rates.severityRate].map(toDecimalCell),
    note,
  ];
}

async function rateSheets(scope: Scope, years: CompanyPeriod): Promise<SheetSpec[]> {
  const today = chileDay();
  const injuries = (await accidentsIn(scope, years)).filter(isLostTime);
  const { all, female, male } = await exposuresOf(scope, years.companyId);
  const unstated = injuries.filter(({ sex }) => sex !== 'female' && sex !== 'male');
  const groups: [string, Injury[], Exposure][] = [
    ['Total', injuries, all],
    ['Mujeres', injuries.filter(({ sex }) => sex === 'female'), female],
    ['Hombres', injuries.filter(({ sex }) => sex === 'male'), male],
  ];
  if (unstated.length > 0)
    groups.push(['Otro o sin dato', unstated, (): ReturnType<Exposure> => ({ hours: null, workers: null })]);
  const sheet = (name: string, length: number, label: (start: Day) => string): SheetSpec => ({
    name,
    columns: rateColumns,
    rows: monthsIn(years)
      .filter((month, index) => index % length === 0 && month <= today)
      .flatMap((start) =>
        groups.map(([sex, own, exposure]) => [
          label(start),
          sex,
          ...rateCells(ratesFor(monthsFrom(start, length), own, exposure, today)),
        ]),
      ),
  });
  return [
    sheet('Tasas por mes', 1, formatMonth),
    sheet('Tasas por semestre', 6, formatHalfYear),
    sheet('Tasas por año', 12, (start) => start.slice(0, 4)),
  ];
}

/** Covers whole calendar years: every one that the period touches. */
export async function registerSheets(scope: Scope, { companyId, from, to }: CompanyPeriod): Promise<SheetSpec[]> {
  const years = { companyId, from: `${from.slice(0, 4)}-01-01`, to: `${to.slice(0, 4)}-12-31` };
  const facts = {
    Norma: 'DS 44, arts. 72 a 75',
    Período: formatPeriod(years),
    'Exportado el': { day: chileDay() },
    ...rateFormulas,
  };
  const sheets = [...(await eventSheets(scope, years)), ...(await rateSheets(scope, years))];
  return buildCompanySheets(scope, companyId, facts, sheets);
}
