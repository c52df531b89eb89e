// Node 20 does not carry `--import tsx` into worker threads, so the worker loads its own TypeScript.
import { register } from 'tsx/esm/api';

register();
const worker = await import('../apps/server/src/services/pdf/worker.ts');

export const { checkSeal } = worker;
export default worker.default;
