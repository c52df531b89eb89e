import type { SignIn, User } from '@treile/domain';
import { useSession, type HandOver } from '@/stores/session';
import { now, restoreClock } from './clock';
import { drafts } from './drafts';
import { failAsStorageFull } from './errors';
import { closeRecords, loadRecords } from './keptRecords';
import { queryClient } from './queryClient';
import { openQueue } from './queue/storage';
import { secrets } from './secrets';

const SIGN_IN_KEY = 'treile.sign-in';

type Memory = 'companyId' | 'siteId' | 'syncedAt';

/** Puts away everything of the last user before anything of the next is shown. */
async function switchTo(signIn: SignIn | null, expiredEmail: string | null = null): Promise<void> {
  const current = useSession.getState().signIn;
  if (signIn && signIn.user.id === current?.user.id) return useSession.setState({ signIn });
  useSession.setState({ signIn: null, companyId: null, expiredEmail });
  queryClient.clear();
  closeRecords();
  await openQueue(signIn?.user.id ?? null);
  if (!signIn) return;
  await loadRecords(signIn.user.id);
  const recall = (name: Memory): Promise<string | null> => drafts.read(name, signIn.user.id);
  useSession.setState({
    signIn,
    handOver: await drafts.read<HandOver>('handOver', signIn.user.id),
    companyId: await recall('companyId'),
    siteId: await recall('siteId'),
    syncedAt: await recall('syncedAt'),
  });
}

/** Needs no network. */
export async function restoreSession(): Promise<void> {
  await restoreClock();
  // Android loses its keystore on some updates. The user then signs in again, and finds their queue.
  const stored = await secrets.read(SIGN_IN_KEY).catch(() => null);
  await switchTo(stored ? (JSON.parse(stored) as SignIn) : null, useSession.getState().expiredEmail);
  useSession.setState({ restored: true });
}

export async function rememberSignIn(signIn: SignIn): Promise<void> {
  await secrets.write(SIGN_IN_KEY, JSON.stringify(signIn)).catch(failAsStorageFull);
  await switchTo(signIn);
}

/** Takes in a change to the signed-in user's own name, role or RUT. */
export async function rememberUser(user: User): Promise<void> {
  const { signIn } = useSession.getState();
  if (signIn?.user.id === user.id && JSON.stringify(signIn.user) !== JSON.stringify(user))
    await rememberSignIn({ ...signIn, user });
}

/** The user's queue, drafts and waiting photos stay on the device for their next sign-in. */
export async function forgetSignIn({ expired }: { expired: boolean }): Promise<void> {
  const email = useSession.getState().signIn?.user.email ?? null;
  await Promise.all([switchTo(null, expired ? email : null), secrets.remove(SIGN_IN_KEY)]);
}

function remember(name: Memory, value: string): void {
  useSession.setState({ [name]: value });
  drafts.write(name, value).catch(() => undefined);
}

export const chooseCompany = (id: string): void => remember('companyId', id);
export const rememberSite = (id: string): void => remember('siteId', id);
export const noteSync = (): void => remember('syncedAt', now());

/** Stored, so that neither a reload nor a restart opens the rest of the app. */
export async function setHandOver(handOver: HandOver | null): Promise<void> {
  await (handOver ? drafts.write('handOver', handOver) : drafts.remove('handOver'));
  useSession.setState({ handOver });
}
