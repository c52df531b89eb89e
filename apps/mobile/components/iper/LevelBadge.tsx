import { levelLabels, riskLevel, riskValue, type Scores } from '@treile/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { levelTones } from '@/constants/Tones';

export function LevelBadge(scores: Scores): ReactElement {
  const level = riskLevel(scores);
  return riskValue(scores) ? (
    <Badge label={`${riskValue(scores)} ${levelLabels[level]}`} tone={levelTones[level]} />
  ) : (
    <Badge label="Sin evaluar" />
  );
}
