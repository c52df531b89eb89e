import { accidentLabel } from '../accidents/accident';
import { addDays, addMonths, chileDay, formatDay } from '../dates';
import type { PublishedMatrix } from '../iper/published';
import { evaluationDue, PROGRAMME_DAYS, standingTopics } from '../signables/programme';
import { abridge, counted, fold } from '../text';
import { verdicts, worstOf, type CompanyRecords, type ProgrammeFacts, type Rule, type Verdict } from './verdict';

const { evidenced, expired, missing, onSite } = verdicts;

const unpublished = missing('No hay una matriz publicada.');

function eachMatrix(judge: (matrix: PublishedMatrix, records: CompanyRecords) => Verdict): Rule {
  return (records) =>
    worstOf(
      records.matrices.map((matrix) => ({
        ...judge(matrix, records),
        records: [{ title: `${matrix.name}, versión ${matrix.version}`, path: `/iper-matrices/${matrix.id}` }],
      })),
    ) ?? unpublished;
}

const about = ({ id, matrixName }: ProgrammeFacts, found: Verdict): Verdict => ({
  ...found,
  records: [{ title: `Programa de ${matrixName}`, path: `/work-programmes/${id}` }],
});

function eachProgramme(judge: (programme: ProgrammeFacts, first: ProgrammeFacts) => Verdict): Rule {
  return ({ matrices, programmes, today }) =>
    worstOf(
      matrices.map(({ versionId, name, publishedOn }) => {
        const own = programmes.filter(({ matrixVersionId }) => matrixVersionId === versionId);
        const programme = own.find(({ signedAt }) => signedAt) ?? own[0];
        if (programme) return about(programme, judge(programme, own.at(-1) ?? programme));
        const due = addDays(publishedOn, PROGRAMME_DAYS);
        return (due < today ? expired : missing)(
          `«${name}» no tiene programa para su última versión. Plazo: ${formatDay(due)}.`,
        );
      }),
    ) ?? unpublished;
}

export const planningRules = {
  positionsCovered: eachMatrix((_matrix, { uncoveredPositions, people }) => {
    if (people.active === 0) return missing('No hay nómina con la cual comparar la matriz.');
    return uncoveredPositions.length > 0
      ? missing(`Cargos sin filas en la matriz: ${abridge(uncoveredPositions.join(', '), 200)}.`)
      : evidenced('Cada cargo de la nómina tiene filas en la matriz.');
  }),
  familiesCovered: eachMatrix(({ rows }) => {
    const lacking = [
      !rows.some(({ family }) => family === 'musculoskeletal') && 'riesgos musculoesqueléticos',
      !rows.some(({ family }) => family === 'psychosocial') && 'riesgos psicosociales',
      !rows.some(({ note }) => note) && 'notas de género',
    ].filter(Boolean);
    return lacking.length > 0
      ? missing(`Faltan ${lacking.join(', ')}.`)
      : evidenced('Hay riesgos musculoesqueléticos y psicosociales, y notas de género.');
  }),
  rowsComplete: eachMatrix(({ rows }) => {
    const bare = rows.filter(({ controls }) => !controls).length;
    return bare > 0
      ? missing(`Hay ${counted(bare, 'riesgo')} sin medidas.`)
      : evidenced('Cada riesgo tiene evaluación, nivel y medidas.');
  }),
  matrixReviewed: eachMatrix(({ publishedAt, publishedOn, reviewOn }, { accidents, today }) => {
    const since = accidents.find(({ kind, occurredAt }) => kind !== 'incident' && occurredAt > publishedAt);
    if (since) return expired(`No se ha revisado después de: ${accidentLabel(since)}.`);
    const lapsed = reviewOn < today || addMonths(publishedOn, 12) < today;
    return (lapsed ? expired : evidenced)(`La última revisión se publicó el ${formatDay(publishedOn)}.`);
  }),
  collectiveFirst: eachMatrix(({ rows }) => {
    const serious = rows.filter(({ level }) => level !== 'tolerable');
    const onlyPpe = serious.filter(({ controlKind }) => controlKind === 'ppe').length;
    if (onlyPpe > 0) return missing(`Hay ${counted(onlyPpe, 'riesgo')} sin más control que el EPP.`);
    return serious.length > 0 && serious.every(({ controlKind }) => controlKind)
      ? evidenced('Todo riesgo que supera lo tolerable tiene un control anterior al EPP.')
      : onSite('La matriz no indica el tipo de cada control.');
  }),
  programmeOnTime: eachProgramme(({ dueOn }, { createdAt }) =>
    (chileDay(createdAt) > dueOn ? expired : evidenced)(
      `Se preparó el ${formatDay(chileDay(createdAt))}; el plazo era el ${formatDay(dueOn)}.`,
    ),
  ),
  programmeApproved: eachProgramme(({ signedAt }) =>
    signedAt
      ? evidenced(`Aprobado el ${formatDay(chileDay(signedAt))}.`)
      : missing('Falta la firma del representante legal.'),
  ),
  programmeComplete: eachProgramme(({ measures }) => {
    const lacking = standingTopics.filter(({ pattern }) => !measures.some(({ text }) => pattern.test(fold(text))));
    return lacking.length > 0
      ? missing(`Faltan medidas de ${lacking.map(({ name }) => name).join(' y de ')}.`)
      : evidenced('Las medidas tienen responsable y plazo, e incluyen alcohol, drogas y vida saludable.');
  }),
  programmeEvaluated: ({ matrices, programmes, today }): Verdict =>
    worstOf(
      matrices
        .flatMap(({ id }) => programmes.find(({ matrixId, signedAt }) => matrixId === id && signedAt) ?? [])
        .map((programme) => {
          const due = evaluationDue(programme) ?? today;
          const stands = due < today ? expired : programme.evaluatedOn ? evidenced : onSite;
          return about(
            programme,
            stands(
              `${programme.evaluatedOn ? `Evaluado el ${formatDay(programme.evaluatedOn)}` : 'Aún sin evaluar'}. Plazo de la siguiente evaluación: ${formatDay(due)}.`,
            ),
          );
        }),
    ) ?? missing('No hay un programa aprobado.'),
} satisfies Record<string, Rule>;
