import { controlKindLabels, familyLabels, riskFieldLabels, riskSchema, type Risk, type RiskField } from '../iper/row';
import { parseScore, riskLevel, scaleLabels, scoreStem, type Axis, type RiskLevel, type Scale } from '../iper/scoring';
import { abridge } from '../text';
import { compact, isNothing, ReadError } from './cells';
import type { RawRow, Reader } from './reader';

export type MatrixRow = Risk & { level: RiskLevel };

const SIGNATURE_LINE = /^((elabor|prepar|realiz|revis|aprob)(ado por|ó|o\b)|firma\b|v°?b°?\b)/i;

/** The scale that the file's scores call for, or null when its words could belong to either. */
function inferScale(rows: RawRow<RiskField>[]): Scale | null {
  const texts = [...new Set(rows.flatMap(({ cells }) => [cells.probability, cells.consequence]))];
  const words = texts.filter((text) => !/\d/.test(text)).map(scoreStem);
  const fourSteps =
    words.some((word) => word.startsWith('muy')) ||
    texts.some((text) => /\d/.test(text) && parseScore(text, 'one_to_four') === 3);
  const ispWords = words.some((word) => word.endsWith('danin'));
  if (fourSteps) return ispWords && words.includes('alt') ? null : 'one_to_four';
  if (words.includes('grave') && !ispWords) return null;
  return ispWords || words.includes('alt') ? 'isp' : 'one_to_four';
}

function keyFor<Key extends string>(labels: Record<Key, string>, text: string): Key | null {
  return (
    (text && (Object.keys(labels) as Key[]).find((key) => compact(text).includes(compact(labels[key]).slice(0, 5)))) ||
    null
  );
}

function scoreIn(cells: Record<RiskField, string>, axis: Axis, scale: Scale): number {
  const score = parseScore(cells[axis], scale);
  if (score || isNothing(cells[axis])) return score;
  throw new ReadError(
    `${riskFieldLabels[axis]}: «${abridge(cells[axis], 40)}» no es un valor de la escala «${scaleLabels[scale]}».`,
  );
}

export const matrixReader: Reader<RiskField, MatrixRow> = {
  columns: {
    process: { exact: /^procesos?$/, loose: /proceso|^(area|etapa)/ },
    task: { exact: /^tareas?$/, loose: /^actividad|^tarea/, never: /rutinari/ },
    jobPosition: { exact: /^(puestos?(trabajo)?|cargos?)$/, loose: /^(puesto|cargo)/, never: /responsable/ },
    hazard: {
      required: true,
      exact: /^(peligros?|(peligros?[oy]?)?factor(es)?riesgos?)$/,
      loose: /peligro/,
      never: /^matriz/,
    },
    risk: {
      required: true,
      exact: /^riesgos?((especifico|asociado|laboral)e?s?)?$/,
      loose: /^(incidente|evento|dano|descripcionriesgo|riesgos?[oy]?(incidente|dano|evento))/,
    },
    probability: {
      required: true,
      exact: /^(p|prob|probabilidad(p|ocurrencia|inicial|pura)?)$/,
      loose: /^probabilidad/,
      never: /residual|reevaluacion/,
    },
    consequence: {
      required: true,
      exact: /^(c|s|(consecuencias?|severidad|gravedad){1,2}(c|s|inicial|pura)?)$/,
      loose: /^(consecuencia|severidad)/,
      never: /residual|reevaluacion/,
    },
    controls: {
      exact: /^(control(es)?|medidas?(control|preventivas?)?)(actual(es)?|existentes?)?$/,
      loose: /^(medida|control)/,
      never: /responsable|plazo/,
    },
    routine: { exact: /^(tarea|actividad)?rutinaria/ },
    family: { exact: /^(familia|tipo|clasificacion)riesgos?$|^familia$/ },
    controlKind: { exact: /^(tipo|jerarquia)(control(es)?|medida)$/ },
    note: { exact: /^(enfoque)?genero|sensibles?$/ },
  },
  begin(rows, mapping) {
    const inferred = mapping.scale ?? inferScale(rows);
    const scale = inferred ?? 'one_to_four';
    let above = { process: 'General', task: 'General', jobPosition: '', hazard: '' };
    let inFoot = false;
    return {
      settled: { scale },
      questions: inferred
        ? []
        : [{ about: 'scale', message: 'Las palabras del archivo sirven para ambas escalas. Indique cuál usa.' }],
      read({ cells }) {
        const scored = parseScore(cells.probability, scale) && parseScore(cells.consequence, scale);
        inFoot = !scored && (inFoot || Object.values(cells).some((text) => SIGNATURE_LINE.test(text)));
        if (inFoot) return null;
        // What is written once holds for the rows under it. A new process starts afresh.
        const inherited =
          cells.process && cells.process !== above.process
            ? { process: cells.process, task: 'General', jobPosition: '', hazard: '' }
            : above;
        const continues = !cells.process || !cells.task;
        above = {
          process: inherited.process,
          task: cells.task || inherited.task,
          jobPosition: cells.jobPosition || (continues ? inherited.jobPosition : ''),
          hazard: cells.hazard || (cells.task && cells.task !== inherited.task ? '' : inherited.hazard),
        };
        const isHeading =
          new Set([cells.hazard, cells.risk, cells.probability, cells.consequence]).size === 1 &&
          (!cells.controls || cells.controls === cells.hazard);
        if (isHeading && !scored) return null;
        const scores = {
          probability: scoreIn(cells, 'probability', scale),
          consequence: scoreIn(cells, 'consequence', scale),
        };
        if (!scores.probability && !scores.consequence)
          throw new ReadError('Faltan la probabilidad y la consecuencia.');
        const level = riskLevel(scores);
        const risk = riskSchema.validateSync({
          ...cells,
          ...above,
          ...scores,
          controls: level === 'intolerable' && isNothing(cells.controls) ? '' : cells.controls,
          routine: !/^(n|f|0)/i.test(cells.routine),
          family: keyFor(familyLabels, cells.family),
          controlKind: keyFor(controlKindLabels, cells.controlKind),
        });
        return { ...risk, level };
      },
    };
  },
};
