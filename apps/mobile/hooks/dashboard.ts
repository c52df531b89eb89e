import { namedPeriods, type AttentionGroup, type NamedPeriod } from '@treile/domain';
import { useCompanyId } from './companies';
import { useUrlFilters } from './lists';
import { useReading, type Reading } from './readings';
import { useToday } from './today';

interface PeriodPicker {
  label: string;
  all: string;
  options: NamedPeriod[];
  value: string | undefined;
  onChange: (value: string) => void;
}

/** The period in the screen's URL, and the picker that changes it. It runs to the end of its last month. */
export function usePeriod(offered: (period: NamedPeriod) => boolean = () => true): [NamedPeriod, PeriodPicker] {
  const [{ period: value }, choose] = useUrlFilters();
  const [usual, ...others] = namedPeriods(useToday());
  const period = others.find((other) => other.value === value) ?? usual;
  return [
    period,
    {
      label: 'Período',
      all: usual.label,
      options: others.filter(offered),
      value,
      onChange: (chosen): void => choose({ period: chosen }),
    },
  ];
}

export function useAttention(): Reading<{ items: AttentionGroup[] }> {
  return useReading('/attention', { companyId: useCompanyId() });
}
