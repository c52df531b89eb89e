import { QueryClient } from '@tanstack/react-query';

/** Reads fail at once with no signal, since screens then show what the device keeps. Reconnecting asks again. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: 10_000, refetchOnWindowFocus: false } },
});

export const FIELD_PACK_KEY = 'field-pack';

/** Reads again what is on screen, and marks the rest as out of date. The field pack keeps its own pace. */
export function refreshReads(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== FIELD_PACK_KEY });
}

export function refreshFieldPack(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [FIELD_PACK_KEY] });
}

/** Acts at once, and then at most once in each pause, however often it is asked. */
function paced(pauseMs: number, act: () => Promise<void>): () => void {
  let state: 'idle' | 'pausing' | 'asked' = 'idle';
  const run = (): void => {
    state = 'pausing';
    void act().finally(() => setTimeout(() => (state === 'asked' ? run() : (state = 'idle')), pauseMs));
  };
  return () => (state === 'idle' ? run() : void (state = 'asked'));
}

/** For the user's own desk work, such as publishing a matrix, which field work may need next. */
export const refreshPackSoon = paced(3000, refreshFieldPack);

const pacedRefreshes = [paced(1000, refreshReads), paced(60_000, refreshFieldPack)];

/** For changes that colleagues make. */
export function refreshAfterNews(): void {
  pacedRefreshes.forEach((refresh) => refresh());
}
