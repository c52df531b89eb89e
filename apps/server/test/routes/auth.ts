import { everyone, type Examples } from '../routeExample';

export const examples: Examples = {
  'POST /auth/register': { allowed: 'public' },
  'POST /auth/login': { allowed: 'public' },
  'POST /auth/recover': { allowed: 'public' },
  'POST /auth/reset': { allowed: 'public' },
  'GET /auth/me': { allowed: everyone },
  'POST /auth/logout': { allowed: everyone, signsOut: true },
};
