import { accidentLabel } from '../accidents/accident';
import { addMonths, formatDay } from '../dates';
import { documentKindLabels, type DocumentKind } from '../documents';
import { formatMonths } from '../indicators/periods';
import { documentInForce, type Handout } from '../signables/receipt';
import { counted, formatNumber } from '../text';
import { verdicts, type CompanyRecords, type Rule, type Verdict } from './verdict';

const { evidenced, expired, missing } = verdicts;

function filed(kind: DocumentKind, further?: (document: Handout, records: CompanyRecords) => Verdict | false): Rule {
  return (records) => {
    const document = documentInForce(records.documents, kind);
    if (!document) return missing(`Ningún documento es del tipo «${documentKindLabels[kind]}».`);
    const { id, title, version, reviewOn, uploadedOn } = document;
    const lapsed =
      reviewOn !== null && reviewOn < records.today && expired(`Debió revisarse el ${formatDay(reviewOn)}.`);
    return {
      ...(lapsed || further?.(document, records) || evidenced(`Versión ${version}, del ${formatDay(uploadedOn)}.`)),
      records: [{ title, path: `/documents/${id}` }],
    };
  };
}

function entered(what: string, lacking: keyof CompanyRecords['monthsLacking']): Rule {
  return ({ monthsLacking: { [lacking]: months } }) =>
    months.length > 0
      ? missing(`Sin ${what} en ${formatMonths(months)}.`)
      : evidenced(`El registro legal tiene ${what} de cada mes.`, { title: 'Indicadores y registro legal', path: '/' });
}

export const recordRules = {
  emergencyPlan: filed('emergency_plan'),
  riskMap: filed('risk_map'),
  regulationHandedOut: filed(
    'internal_regulation',
    (_document, { people: { active, withRegulation } }) =>
      (active === 0 || withRegulation < active) &&
      missing(
        `Firmaron la recepción de esta versión ${formatNumber(withRegulation)} de ${counted(active, 'persona')}.`,
      ),
  ),
  regulationReviewed: filed(
    'internal_regulation',
    ({ uploadedOn }, { today }) =>
      addMonths(uploadedOn, 12) < today && expired(`La última versión es del ${formatDay(uploadedOn)}.`),
  ),
  ratesBySex: entered('horas y dotación por sexo', 'split'),
  yearlyRate: entered('horas y dotación', 'headcount'),
  investigated({ accidents }): Verdict | null {
    const open = accidents.filter(({ investigated }) => !investigated);
    const links = (open.length > 0 ? open : accidents)
      .slice(0, 10)
      .map((accident) => ({ title: accidentLabel(accident), path: `/accidents/${accident.id}` }));
    const reason = `Con informe firmado: ${accidents.length - open.length} de ${counted(accidents.length, 'caso')} en 12 meses.`;
    return accidents.length === 0 ? null : (open.length > 0 ? missing : evidenced)(reason, ...links);
  },
} satisfies Record<string, Rule>;
