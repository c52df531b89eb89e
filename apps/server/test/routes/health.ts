import { type Examples } from '../routeExample';

export const examples: Examples = {
  'GET /health': { allowed: 'public' },
};
