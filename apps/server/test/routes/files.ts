import { randomUUID } from 'node:crypto';
import { everyone, type Examples } from '../routeExample';

const file = Buffer.from('Protocolo de emergencia');

export const examples: Examples = {
  'POST /files': {
    allowed: everyone,
    request: () => ({ file, body: { key: randomUUID() } }),
    newIds: ['body.key'],
    foreign: { 'body.key': 409 },
  },
  'GET /files/:id': {
    allowed: everyone,
    request: async (_organization, caller) => ({ id: await caller.upload(file) }),
  },
};
