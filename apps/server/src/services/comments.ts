import type { Comment, CommentInput, EntityType } from '@treile/domain';
import { Comments } from '../database/models';
import type { Scope, WriteCall } from './context';
import { attachImages } from './files/attachments';
import { findAllOwned, groupBy, pick } from './records';

/** The text stays in an ordinary row, out of the permanent chain. The caller has checked the right to comment. */
export async function addComment(
  call: WriteCall,
  entityType: EntityType,
  entityId: string,
  { id, text = '', photoKeys = [] }: CommentInput,
): Promise<void> {
  const { orgId, user, deviceAt: madeAt, transaction } = call;
  await attachImages(call, entityType, entityId, photoKeys);
  const comment = await Comments.create(
    { id, orgId, entityType, entityId, authorId: user.id, text, photoKeys, madeAt },
    { transaction },
  );
  call.log(entityType, entityId, 'commented', { commentId: comment.id, photos: photoKeys.length });
}

export async function commentsOn(
  scope: Scope,
  entityType: EntityType,
  records: { id: string }[],
): Promise<(id: string) => Comment[]> {
  const rows = await findAllOwned(scope, Comments, {
    where: { entityType, entityId: records.map(({ id }) => id) },
    order: ['madeAt'],
  });
  const byRecord = groupBy(rows, (row) => row.entityId);
  return (id) => (byRecord.get(id) ?? []).map((row) => pick(row, ['id', 'authorId', 'text', 'photoKeys', 'madeAt']));
}
