import { limits, type HoursWorked } from '@treile/domain';
import type { ReactElement } from 'react';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { useCompanyId } from '@/hooks/companies';
import { useRead } from '@/hooks/records';
import { HoursGrid } from './HoursGrid';

export function HoursScreen(): ReactElement {
  const companyId = useCompanyId();
  const { data, error, refetch } = useRead<{ items: HoursWorked[] }>('/hours-worked', {
    companyId,
    limit: limits.maxPageSize,
  });
  return data ? (
    <HoursGrid key={companyId} saved={data.items} />
  ) : (
    <WaitingScreen title="Horas y dotación" parent="/" error={error} retry={refetch} />
  );
}
