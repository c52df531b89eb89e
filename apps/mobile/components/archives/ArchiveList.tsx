import type { Archive } from '@treile/domain';
import type { ReactElement } from 'react';
import { Waiting } from '@/components/ui/Waiting';
import { useRead } from '@/hooks/records';
import { ArchiveCard } from './ArchiveCard';

interface ArchiveListProps {
  path: string;
  companyId?: string;
}

export function ArchiveList({ path, companyId }: ArchiveListProps): ReactElement {
  const { data, error, refetch } = useRead<{ items: Archive[] }>(
    path,
    { companyId },
    { awaiting: ({ items }) => items.some(({ size }) => size === null) },
  );
  if (!data) return <Waiting error={error} retry={refetch} />;
  return (
    <>
      {data.items.map((archive) => (
        <ArchiveCard key={archive.id} path={path} archive={archive} />
      ))}
    </>
  );
}
