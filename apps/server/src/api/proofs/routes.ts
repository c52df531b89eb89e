import type { Proof } from '@treile/domain';
import { Proofs } from '../../database/models';
import { write } from '../../http/endpoint';
import { mayRead } from '../../services/access';
import type { Call } from '../../services/context';
import { startJob } from '../../services/jobs';
import { problems } from '../../services/problem';
import { findOwned } from '../../services/records';
import { proofsOf } from '../../services/signing/proofs';
import { mailSignedCopy, sealProof } from '../../services/signing/sealProof';
import type { ApiModule } from '../module';

async function readProof(call: Call, { id }: { id: string }): Promise<Proof> {
  const { kind, recordId } = await findOwned(call, Proofs, id, { attributes: ['kind', 'recordId'] });
  const proof = (await mayRead(call, kind, recordId)) && (await proofsOf(call, [recordId])).get(recordId);
  if (!proof) throw problems.notFound();
  return proof;
}

export const proofs: ApiModule = {
  routes: [
    write({
      method: 'post',
      path: '/proofs/:id/retry',
      permission: 'account.use',
      async run(call, { id }) {
        if (!(await readProof(call, { id })).pdfKey) await startJob(call, sealProof, id);
      },
      reply: readProof,
    }),
  ],
  jobs: [sealProof, mailSignedCopy],
};
