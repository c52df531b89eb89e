import { object, type InferType } from 'yup';
import type { Instant } from './dates';
import { field } from './fields';
import { limits } from './limits';

export interface Comment {
  id: string;
  authorId: string;
  text: string;
  photoKeys: string[];
  madeAt: Instant;
}

export const commentSchema = object({
  id: field.id(),
  text: field
    .text(limits.noteLength)
    .test('said', 'Escriba un comentario o agregue una foto.', (text, { parent }) =>
      Boolean(text || parent.photoKeys?.length),
    ),
  photoKeys: field.photoKeys(),
});
export type CommentInput = InferType<typeof commentSchema>;
