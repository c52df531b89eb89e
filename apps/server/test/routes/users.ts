import { everyone, inCompany, type Examples } from '../routeExample';

export const examples: Examples = {
  'GET /users': { allowed: everyone, request: inCompany },
};
