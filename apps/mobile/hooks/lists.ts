import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { chileDay, limits, matchesSearch, type Instant, type Page } from '@treile/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useMemo, useRef } from 'react';
import { api } from '@/services/api';
import { Unreachable } from '@/services/errors';
import { asking, keepCollections, writtenSince } from '@/services/keptRecords';
import { useRecords, type Collection, type RecordsState, type RecordTypes } from '@/stores/records';
import { useLocalRecords, type Loading } from './records';

export type Filters = Record<string, string | undefined>;

export interface LoadedList<Item> extends Loading {
  items: Item[];
  loading: boolean;
  /** The server is out of reach, so there may be more than the device has. */
  offline: boolean;
  loadMore?: () => void;
}

/** How the device filters and sorts a collection by itself, as its list route does on the server. */
export interface ListRules<Item> {
  collection: Collection;
  sorts: Record<string, (item: Item) => string | number>;
  defaultSort: string;
  searchText: (item: Item) => string;
  /** Filters that are not a plain comparison with the field of the same name. */
  filters?: Record<string, (item: Item, value: string) => boolean>;
}

export function periodFilters<Item>(momentOf: (item: Item) => Instant): ListRules<Item>['filters'] {
  return { from: (item, day) => chileDay(momentOf(item)) >= day, to: (item, day) => chileDay(momentOf(item)) <= day };
}

/** A list's filters, which live in its URL so that Reload and Back keep them. */
export function useUrlFilters(): [Filters, (change: Filters) => void] {
  const navigation = useNavigation<{ setParams: (params: Filters) => void }>();
  return [
    useLocalSearchParams() as Filters,
    (change) =>
      navigation.setParams(
        Object.fromEntries(Object.entries(change).map(([name, value]) => [name, value || undefined])),
      ),
  ];
}

/** The pages of a list route, as the server gives them. */
export function usePages<Item>(
  path: string,
  filters: Filters,
  enabled = true,
): LoadedList<Item> & { askedAt?: number } {
  const query = useInfiniteQuery({
    queryKey: [path, 'pages', filters],
    queryFn: async ({ pageParam }) => ({
      askedAt: Date.now(),
      ...(await api.get<Page<Item>>(path, { ...filters, cursor: pageParam })),
    }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    enabled,
  });
  const pages = query.data?.pages;
  return {
    items: useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]),
    askedAt: pages?.[0]?.askedAt,
    loading: enabled && query.isPending,
    error: query.error,
    offline: query.error instanceof Unreachable,
    retry: query.refetch,
    loadMore: query.hasNextPage ? () => void query.fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}

export async function fetchAllPages<Item>(path: string, filters: Filters): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await api.get(path, { ...filters, cursor, limit: limits.maxPageSize });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

async function downloadAll<C extends Collection>(collection: C, companyId?: string): Promise<number> {
  const asked = asking();
  const records = await fetchAllPages<RecordTypes[C]>(`/${collection}`, { companyId });
  await keepCollections(asked, { [collection]: records }, companyId);
  return asked.at;
}

/** A small collection, downloaded whole and kept. Its items are all that the device has of it, in no order. */
export function useWholeList<C extends Collection>(collection: C, companyId?: string): LoadedList<RecordTypes[C]> {
  const { isPending, error, refetch } = useQuery({
    queryKey: [collection, 'whole', companyId],
    queryFn: () => downloadAll(collection, companyId),
    subscribed: useIsFocused(),
  });
  return {
    items: useLocalRecords(collection),
    loading: isPending,
    error,
    offline: error instanceof Unreachable,
    retry: refetch,
  };
}

function matches<Item extends object>(
  rules: ListRules<Item>,
  item: Item,
  { sort: _sort, q, archived, ...rest }: Filters,
): boolean {
  if ('archivedAt' in item && Boolean(item.archivedAt) !== Boolean(archived)) return false;
  const passes = ([name, value]: [string, string | undefined]): boolean =>
    !value || (rules.filters?.[name]?.(item, value) ?? (!(name in item) || String(item[name as keyof Item]) === value));
  return Object.entries(rest).every(passes) && (!q || matchesSearch(rules.searchText(item), q));
}

function sorted<Item extends { id: string }>(rules: ListRules<Item>, items: Item[], sort = rules.defaultSort): Item[] {
  const keyOf = rules.sorts[sort.replace(/^-/, '')] ?? (() => 0);
  const direction = sort.startsWith('-') ? -1 : 1;
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => ((a.key === b.key ? a.item.id < b.item.id : a.key < b.key) ? -direction : direction))
    .map(({ item }) => item);
}

/** A list behind another screen keeps what it last showed, so that it costs nothing while a record is edited. */
function useWhileFocused<Value>(select: (state: RecordsState) => Value): Value | undefined {
  const focused = useIsFocused();
  const last = useRef<Value>(undefined);
  return useRecords((state) => (focused ? (last.current = select(state)) : last.current));
}

/**
 * The server's list with this device's work laid over it. Until the server answers, or when it cannot, the device lists
 * what it keeps.
 */
export function useList<Item extends { id: string }>(rules: ListRules<Item>, filters: Filters): LoadedList<Item> {
  const { collection } = rules;
  const { askedAt, ...pages } = usePages<Item>(`/${collection}`, filters);
  const kept = useWhileFocused((state) => state.kept[collection]) as Record<string, Item> | undefined;
  const overlay = useWhileFocused((state) => state.overlay[collection]) as Record<string, Item | null> | undefined;
  const listedAt = pages.error ? undefined : askedAt;
  const filterText = JSON.stringify(filters);

  const items = useMemo(() => {
    const chosen = JSON.parse(filterText) as Filters;
    const newer = (id: string): boolean => writtenSince(collection, id, listedAt ?? askedAt ?? 0);
    const own = {
      ...Object.fromEntries(Object.entries(kept ?? {}).filter(([id]) => !listedAt || newer(id))),
      ...overlay,
    };
    const listed = [...new Map(pages.items.map((item) => [item.id, item])).values()].filter(
      ({ id }) => !(id in own) && !newer(id),
    );
    const added = Object.values(own).filter((item): item is Item => item !== null && matches(rules, item, chosen));
    return added.length === 0 ? listed : sorted(rules, [...listed, ...added], chosen.sort);
  }, [rules, collection, pages.items, kept, overlay, listedAt, askedAt, filterText]);

  return { ...pages, items };
}

/** An order or a folder narrows nothing. */
export function isFiltered({ sort: _sort, folder: _folder, owner: _owner, ...filters }: Filters): boolean {
  return Object.values(filters).some(Boolean);
}

/** Whether the list shows its empty state, which has the create button. */
export function isBlank({ items, loading, error, offline }: LoadedList<unknown>, filters: Filters): boolean {
  return items.length === 0 && !loading && (!error || offline) && !isFiltered(filters);
}
