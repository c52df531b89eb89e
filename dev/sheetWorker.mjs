import { register } from 'tsx/esm/api';

register();

export const { read, write } = await import('../apps/server/src/services/sheets/worker.ts');
