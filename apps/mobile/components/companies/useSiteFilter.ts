import type { Filter } from '@/components/ui/FilterBar';
import { namedOptions } from '@/components/ui/options';
import { useCompany } from '@/hooks/companies';

export function useSiteFilter(): Filter {
  return { name: 'siteId', label: 'Centro', all: 'Todos los centros', options: namedOptions(useCompany()?.sites) };
}
