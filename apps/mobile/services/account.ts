import type { SignIn } from '@treile/domain';
import { Image } from 'expo-image';
import { useQueue } from '@/stores/queue';
import { currentUserId, useSession } from '@/stores/session';
import { api, authorization, request } from './api';
import { deviceFiles } from './deviceFiles';
import { downloadsFolder } from './files';
import { recordsFolder } from './keptRecords';
import { forgetSignIn, rememberSignIn, setHandOver } from './session';

/** Calls one of the routes that answer with a token. */
export async function enter(path: string, credentials: object): Promise<void> {
  await rememberSignIn(await api.post<SignIn>(path, credentials));
  await setHandOver(null);
}

/** Works with no signal too. Copies of server data leave the device, unless unsent work is laid over them. */
export async function signOut(): Promise<void> {
  const userId = currentUserId();
  if (!userId) return;
  const headers = { Authorization: authorization() };
  const folders = [
    downloadsFolder(userId),
    ...(useQueue.getState().writes.length === 0 ? [recordsFolder(userId)] : []),
  ];
  await forgetSignIn({ expired: false });
  useSession.setState({ returnTo: '/' });
  request({ method: 'post', url: '/auth/logout', headers }).catch(() => undefined);
  for (const folder of folders)
    for (const name of await deviceFiles.list(folder)) await deviceFiles.remove(`${folder}/${name}`);
  await Image.clearDiskCache();
}
