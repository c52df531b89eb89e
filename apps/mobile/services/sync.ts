import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { useConnection } from '@/stores/connection';
import { currentUserId, useSession } from '@/stores/session';
import { api } from './api';
import { Failure } from './errors';
import { loadRecords } from './keptRecords';
import type { TabNews } from './platform';
import { queryClient } from './queryClient';
import { followQueue } from './queue/overlay';
import { sendNow, sendSoon, stopSending } from './queue/sender';
import { reloadQueue } from './queue/storage';
import { restoreSession } from './session';
import { tabs } from './tabs';

const HEARTBEAT_MS = 15_000;

/** Any answer from the API marks the device as online. */
function probe(): void {
  api.get('/health').catch(() => undefined);
}

async function catchUp(): Promise<void> {
  await sendNow();
  await queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
}

/** The user's own button: sends, and downloads the field pack again. Rejects if the server is out of reach. */
export async function syncNow(): Promise<void> {
  await sendNow();
  await queryClient.refetchQueries({ type: 'active' });
  if (!useConnection.getState().online)
    throw new Failure('Sigue sin conexión. Su trabajo está guardado y se enviará solo.');
}

function resume(): void {
  if (useConnection.getState().online) void catchUp();
  else probe();
}

function heartbeat(): void {
  if (!currentUserId()) return;
  // Also picks up what a tab left behind when it was closed.
  if (useConnection.getState().online) sendSoon(1000);
  else probe();
}

async function hearOtherTab(news: TabNews): Promise<void> {
  const userId = currentUserId();
  if (news === 'session') await restoreSession();
  else if (news === 'records' && userId) await loadRecords(userId);
  // Behind any reading of records, so that a sent write never leaves the screen before its result arrives.
  else await tabs.exclusively('records', async () => undefined).then(reloadQueue);
}

/** Reads the device's stored state, then sends on sign-in, on reconnect, on foreground and on a timer. */
export function startSync(): () => void {
  const interval = setInterval(heartbeat, HEARTBEAT_MS);
  const network = addNetworkStateListener(({ isConnected }) =>
    isConnected ? resume() : useConnection.setState({ online: false }),
  );
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && resume());
  const stops = [
    followQueue(),
    tabs.listen((news) => void hearOtherTab(news)),
    useConnection.subscribe(({ online }, before) => online && !before.online && void catchUp()),
    useSession.subscribe(({ signIn }, before) => signIn && signIn.token !== before.signIn?.token && void sendNow()),
    () => clearInterval(interval),
    () => network.remove(),
    () => foreground.remove(),
    stopSending,
  ];
  void restoreSession();
  return () => stops.forEach((stop) => stop());
}
