import { useQuery } from '@tanstack/react-query';
import type { AlertNotice } from '@treile/domain';
import { router } from 'expo-router';
import { use, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { PushContext } from '@/contexts/PushContext';
import { notifications } from '@/services/notifications';
import type { NotificationPermission } from '@/services/platform';
import { takeNotice } from '@/services/push/notices';
import { refreshAfterNews, refreshReads } from '@/services/queryClient';

export const openAlert = (id: string): void => router.navigate(`/alerts/${id}`);

export function askToNotify(): Promise<void> {
  return notifications.ask().then(refreshReads);
}

export function useNotificationPermission(): NotificationPermission | undefined {
  return useQuery({ queryKey: ['notification-permission'], queryFn: notifications.permission }).data;
}

/** Keeps the push channel open while someone is signed in. Gives the alerts that arrived and were not dismissed. */
export function useIncomingAlerts(): [notices: AlertNotice[], dismiss: (alertId: string) => void] {
  const channel = use(PushContext);
  const [notices, setNotices] = useState<AlertNotice[]>([]);
  useEffect(() => {
    const stops = [
      notifications.onOpen(openAlert),
      channel.onMessage((message) => {
        refreshAfterNews();
        if (message.type !== 'alert') return;
        const show = (): void =>
          setNotices((shown) => [message, ...shown.filter(({ alertId }) => alertId !== message.alertId)]);
        // Left unconfirmed, it comes again.
        takeNotice(message, show).catch(() => undefined);
      }),
      channel.unregister,
    ];
    void channel.register();
    // A browser lets only a press ask.
    if (Platform.OS !== 'web')
      void notifications.permission().then((state) => (state === 'undetermined' ? askToNotify() : undefined));
    return () => stops.forEach((stop) => void stop());
  }, [channel]);
  return [notices, (id) => setNotices((shown) => shown.filter(({ alertId }) => alertId !== id))];
}
