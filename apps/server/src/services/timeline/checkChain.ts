import { Op } from 'sequelize';
import { TimelineEntries } from '../../database/models';
import type { Scope } from '../context';
import { CHAIN_START, entryHash, type ChainHead } from './chain';

const BATCH = 500;

export interface ChainBreak {
  seq: number;
  fault: 'missing' | 'changed';
}

/** Recomputes the hashes from `start` to `end` and names the first entry that does not hold. */
export async function findChainBreak(scope: Scope, end: ChainHead, start = CHAIN_START): Promise<ChainBreak | null> {
  let head = start;
  while (head.seq < end.seq) {
    const entries = await TimelineEntries.findAll({
      where: { orgId: scope.orgId, seq: { [Op.gt]: head.seq, [Op.lte]: end.seq } },
      order: ['seq'],
      limit: BATCH,
      transaction: scope.transaction,
    });
    if (entries.length === 0) return { seq: head.seq + 1, fault: 'missing' };
    for (const entry of entries) {
      if (entry.seq !== head.seq + 1) return { seq: head.seq + 1, fault: 'missing' };
      if (entry.hash !== entryHash(entry, head.hash)) return { seq: entry.seq, fault: 'changed' };
      head = entry;
    }
  }
  return head.hash === end.hash ? null : { seq: end.seq, fault: 'changed' };
}
