import type { ChecklistTemplate } from '@treile/domain';
import { decree44 } from './decree44';
import { fiveS } from './fiveS';
import { general } from './general';
import { machinery } from './machinery';
import { quickRound } from './quickRound';
import { riskControl } from './riskControl';
import { safeBehaviour } from './safeBehaviour';

export const builtInTemplates: ChecklistTemplate[] = [
  decree44,
  safeBehaviour,
  general,
  quickRound,
  machinery,
  riskControl,
  fiveS,
];
