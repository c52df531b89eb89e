import { inCompany, staffRecord, type Examples } from '../routeExample';

export const examples: Examples = {
  'GET /field-pack': { ...staffRecord, request: inCompany },
};
