import { archiveExamples } from '../archiveExamples';
import type { Examples } from '../routeExample';

export const examples: Examples = {
  'GET /health': { allowed: 'public' },
  'GET /organization/integrity': { allowed: ['admin'] },
  'POST /organization/integrity': { allowed: ['admin'] },
  ...archiveExamples('/data-exports', ['admin']),
};
