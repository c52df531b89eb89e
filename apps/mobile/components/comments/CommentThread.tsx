import { commentSchema, dotted, formatInstant, type Comment, type CommentInput } from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { PhotoField } from '@/components/files/PhotoField';
import { PhotoStrip } from '@/components/files/PhotoStrip';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormDialog } from '@/components/ui/FormDialog';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useNames } from '@/hooks/companies';
import { useForm } from '@/hooks/form';

interface CommentThreadProps {
  recordId: string;
  comments: Comment[];
  /** Without it the thread can only be read. */
  onComment?: (comment: CommentInput) => Promise<unknown>;
}

function CommentDialog({ recordId, onComment, onClose }: CommentThreadProps & { onClose: () => void }): ReactElement {
  const form = useForm({
    schema: commentSchema,
    draft: `comment/${recordId}`,
    initial: { text: '', photoKeys: [] as string[] },
    save: async (input) => onComment?.({ ...input, id: randomUUID() }).then(onClose),
  });
  return (
    <FormDialog title="Nuevo comentario" form={form} onClose={onClose}>
      <TextField label="Comentario" multiline {...form.field('text')} />
      <PhotoField form={form} name="photoKeys" />
    </FormDialog>
  );
}

export function CommentThread(props: CommentThreadProps): ReactElement {
  const { comments, onComment } = props;
  const nameOf = useNames();
  const [writing, setWriting] = useState(false);
  return (
    <Section
      title="Comentarios"
      action={onComment && { label: 'Comentar', icon: 'note', onPress: () => setWriting(true) }}
    >
      {comments.length === 0 && <AppText muted>Aún no hay comentarios.</AppText>}
      {comments.map(({ id, authorId, madeAt, text, photoKeys }) => (
        <Card key={id}>
          <AppText variant="small" muted>
            {dotted(nameOf(authorId), formatInstant(madeAt))}
          </AppText>
          {text ? <AppText selectable>{text}</AppText> : null}
          <PhotoStrip photoKeys={photoKeys} />
        </Card>
      ))}
      {writing && <CommentDialog {...props} onClose={() => setWriting(false)} />}
    </Section>
  );
}
