import type { Notifications } from './platform';

let openAlert: ((alertId: string) => void) | undefined;

const permissions = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

export const notifications: Notifications = {
  permission: async () => ('Notification' in window ? permissions[Notification.permission] : 'denied'),
  ask: async () => void (await Notification.requestPermission()),
  async show({ id, alertId, kind, title, body }) {
    const options = { body, tag: id, icon: '/icon-192.png', data: { alertId }, requireInteraction: kind === 'medical' };
    // Android's browsers show notifications only through a service worker.
    const worker = await navigator.serviceWorker?.getRegistration();
    if (worker?.active) return worker.showNotification(title, options);
    new Notification(title, options).onclick = (): void => {
      window.focus();
      openAlert?.(alertId);
    };
  },
  onOpen(open) {
    const hear = ({ data }: MessageEvent): void => data?.alertId && open(data.alertId);
    openAlert = open;
    navigator.serviceWorker?.addEventListener('message', hear);
    return () => navigator.serviceWorker?.removeEventListener('message', hear);
  },
};
