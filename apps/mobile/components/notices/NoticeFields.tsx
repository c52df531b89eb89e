import type { Worker } from '@treile/domain';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { FieldBinding } from '@/hooks/form';
import { unnamedPosts, usePublishedMatrices, type NoticeDraft } from '@/hooks/notices';
import { BriefingFields } from './BriefingFields';
import { RiskPicker } from './RiskPicker';

interface NoticeFieldsProps extends FieldBinding<NoticeDraft> {
  crew: Worker[];
}

export function NoticeFields({ crew, value, onChange }: NoticeFieldsProps): ReactElement {
  const matrices = usePublishedMatrices();
  if (matrices.length === 0)
    return <Notice tone="warning" text="Los riesgos de cada cargo salen de la matriz IPER. Publique una primero." />;
  return (
    <>
      {unnamedPosts(matrices, crew).map((post) => (
        <RiskPicker
          key={post.position}
          post={post}
          value={value.picks[post.position] ?? []}
          onChange={(ids) => onChange({ ...value, picks: { ...value.picks, [post.position]: ids } })}
        />
      ))}
      <BriefingFields value={value} onChange={onChange} />
    </>
  );
}
