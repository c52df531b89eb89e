import { inCompany, staff, type Examples } from '../routeExample';

export const examples: Examples = {
  'GET /dashboard': { allowed: staff, request: inCompany },
};
