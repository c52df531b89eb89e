import { useQuery } from '@tanstack/react-query';
import type { Company, CompanyInput, NameLookup, PartyLookup, Person, Site, SiteInput, User } from '@treile/domain';
import { useMemo } from 'react';
import { api } from '@/services/api';
import { releaseFiles, uploadHeldFile } from '@/services/files';
import { asking, keepCollections } from '@/services/keptRecords';
import { FIELD_PACK_KEY } from '@/services/queryClient';
import { createOrEdit, sendOnline, type Method } from '@/services/saveOnline';
import { noteSync, rememberUser } from '@/services/session';
import { localRecord } from '@/stores/records';
import { useSession } from '@/stores/session';
import { useWholeList, type LoadedList } from './lists';
import { fetchRecord, useLocalRecord, useLocalRecords } from './records';

const FIELD_PACK_INTERVAL_MS = 300_000;

const collator = new Intl.Collator('es');

export function byName(a: { name: string }, b: { name: string }): number {
  return collator.compare(a.name, b.name);
}

export function useCompanyId(): string {
  return useSession((state) => state.companyId) ?? '';
}

export function useCompany(): Company | undefined {
  return useLocalRecord('companies', useCompanyId());
}

/** The sites of `company` that are not archived, and `selectedId` even if it is. */
export function listActiveSites(company: Company | undefined, selectedId?: string): Site[] {
  return company?.sites.filter(({ id, archivedAt }) => !archivedAt || id === selectedId) ?? [];
}

/** The site that a form starts with: the last one picked, or the company's only one. */
export function useUsualSiteId(): string {
  const sites = listActiveSites(useCompany());
  const lastId = useSession((state) => state.siteId);
  return sites.find(({ id }) => id === lastId || sites.length === 1)?.id ?? '';
}

/** Downloads what field work in the current company needs, and keeps it fresh. */
export function useFieldPack(): void {
  const companyId = useCompanyId();
  useQuery({
    queryKey: [FIELD_PACK_KEY, companyId],
    async queryFn() {
      const asked = asking();
      if (companyId) await keepCollections(asked, await api.get('/field-pack', { companyId }), companyId);
      await rememberUser(await api.get<User>('/auth/me'));
      noteSync();
      return asked.at;
    },
    staleTime: 30_000,
    refetchInterval: FIELD_PACK_INTERVAL_MS,
  });
}

export function useCompanies(): LoadedList<Company> {
  const list = useWholeList('companies');
  return { ...list, items: [...list.items].sort(byName) };
}

/** Colleagues who can be given work. */
export function useActivePeople(): Person[] {
  const people = useLocalRecords('users');
  return useMemo(() => people.filter((person) => person.active).sort(byName), [people]);
}

/** Names a user, site or company from what the device keeps. */
export function useNames(): NameLookup {
  const people = useLocalRecords('users');
  const companies = useLocalRecords('companies');
  return useMemo(() => {
    const names = new Map(
      [...people, ...companies, ...companies.flatMap(({ sites }) => sites)].map(({ id, name }) => [id, name]),
    );
    return (id) => names.get(id) ?? '—';
  }, [people, companies]);
}

/** The names that a signer sees in a company's record. */
export function partiesIn(companyId: string): PartyLookup {
  const company = localRecord('companies', companyId);
  return (id) => {
    const taxpayer = id === company?.id ? company : localRecord('workers', id);
    if (taxpayer) return { name: taxpayer.name, rut: taxpayer.rut };
    const party = company?.sites.find((site) => site.id === id) ?? localRecord('users', id);
    return party && { name: party.name };
  };
}

export async function saveCompany(input: CompanyInput, id?: string): Promise<Company> {
  if (input.logoKey) await uploadHeldFile({ key: input.logoKey });
  const company = await createOrEdit('companies', id, input);
  if (input.logoKey) await releaseFiles([input.logoKey]);
  return company;
}

function sendSiteWrite(companyId: string, method: Method, url: string, body: object): Promise<Site> {
  // A company carries its sites. The site is saved even if the signal drops before the company is read again.
  const rereadCompany = async (): Promise<void> =>
    void (await fetchRecord('companies', companyId).catch(() => undefined));
  return sendOnline(method, url, body, rereadCompany);
}

export function saveSite(input: SiteInput, id?: string): Promise<Site> {
  return sendSiteWrite(input.companyId, id ? 'patch' : 'post', id ? `/sites/${id}` : '/sites', input);
}

export function setSiteArchived({ id, companyId }: Site, archived: boolean): Promise<Site> {
  return sendSiteWrite(companyId, 'post', `/sites/${id}/archive`, { archived });
}
