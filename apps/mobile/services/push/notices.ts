import type { AlertNotice } from '@treile/domain';
import { currentUserId, useSession } from '@/stores/session';
import { api } from '../api';
import { drafts } from '../drafts';
import { notifications } from '../notifications';
import { restoreSession } from '../session';
import { tabs } from '../tabs';

const REMEMBERED = 200;

/** Raises a notice's notification and confirms it. One that comes again, because its confirmation was lost, stays quiet. */
export function takeNotice(notice: AlertNotice, onNew?: () => void): Promise<unknown> {
  return tabs
    .exclusively('notices', async () => {
      const seen = (await drafts.read<string[]>('notices')) ?? [];
      if (seen.includes(notice.id)) return;
      onNew?.();
      if ((await notifications.permission()) === 'granted') await notifications.show(notice);
      await drafts.write('notices', [...seen, notice.id].slice(-REMEMBERED));
    })
    .then(() => api.post('/alert-notices/confirm', { ids: [notice.id] }));
}

/** For a closed app, which has no socket. */
export async function pollNotices(): Promise<void> {
  if (!useSession.getState().restored) await restoreSession();
  if (!currentUserId()) return;
  for (const notice of (await api.get<{ items: AlertNotice[] }>('/alert-notices')).items) await takeNotice(notice);
}
