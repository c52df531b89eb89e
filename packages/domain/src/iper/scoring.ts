import { fold } from '../text';

export const levelLabels = {
  intolerable: 'Intolerable',
  important: 'Importante',
  moderate: 'Moderado',
  tolerable: 'Tolerable',
} as const;
export type RiskLevel = keyof typeof levelLabels;

export const scaleLabels = { one_to_four: 'De 1 a 4', isp: '1, 2 y 4 (ISP)' } as const;
export type Scale = keyof typeof scaleLabels;

export type Axis = 'probability' | 'consequence';
export type Scores = Record<Axis, number>;

/** The Instituto de Salud Pública's scale is the same rule with the 3 hidden. */
export const scoreWords: Record<Scale, Record<Axis, Record<number, string>>> = {
  one_to_four: {
    probability: { 1: 'Baja', 2: 'Media', 3: 'Alta', 4: 'Muy alta' },
    consequence: { 1: 'Leve', 2: 'Moderada', 3: 'Grave', 4: 'Muy grave' },
  },
  isp: {
    probability: { 1: 'Baja', 2: 'Media', 4: 'Alta' },
    consequence: { 1: 'Ligeramente dañino', 2: 'Dañino', 4: 'Extremadamente dañino' },
  },
};

export const scoresOf = (scale: Scale): number[] => Object.keys(scoreWords[scale].probability).map(Number);

export const riskValue = ({ probability, consequence }: Scores): number => probability * consequence;

export function riskLevel(scores: Scores): RiskLevel {
  const value = riskValue(scores);
  if (value >= 9) return 'intolerable';
  if (value >= 6) return 'important';
  return value >= 3 ? 'moderate' : 'tolerable';
}

/** Without its gender, so that "Alto" and "Alta" are one word. */
export const scoreStem = (text: string): string =>
  fold(text)
    .replace(/[^a-z]/g, '')
    .replace(/[ao]$/, '');

const wordScores = (scale: Scale): [string, number][] =>
  Object.values(scoreWords[scale]).flatMap((words) =>
    Object.entries(words).map(([score, word]): [string, number] => [scoreStem(word), Number(score)]),
  );

const scoresByWord: Record<Scale, Map<string, number>> = {
  one_to_four: new Map([...wordScores('isp'), ...wordScores('one_to_four')]),
  isp: new Map([...wordScores('one_to_four'), ['grave', 4], ...wordScores('isp')]),
};

/** `4`, `4,0`, `Alta` or `Alta (4)`. Zero when it is not a score of the scale. */
export function parseScore(text: string, scale: Scale): number {
  const [, figure] = /^[^\d-]*(\d+)(?:[.,]0+)?\D*$/.exec(text.replace(/(?<=\S)\s*-\s*(?=\d)/, ' ')) ?? [];
  const score = figure ? Number(figure) : /\d/.test(text) ? 0 : (scoresByWord[scale].get(scoreStem(text)) ?? 0);
  return scoresOf(scale).includes(score) ? score : 0;
}
