import { alertKindLabels } from '@treile/domain';
import * as system from 'expo-notifications';
import type { NotificationPermission, Notifications } from './platform';

system.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once a channel exists. */
async function createChannels(): Promise<void> {
  for (const [kind, label] of Object.entries(alertKindLabels))
    await system.setNotificationChannelAsync(kind, {
      name: `Alerta ${label.toLowerCase()}`,
      importance: system.AndroidImportance.MAX,
    });
}

export const notifications: Notifications = {
  async permission() {
    const { status, granted, canAskAgain } = await system.getPermissionsAsync();
    // On Android 13 and later, `status` is already `denied` before the first request.
    return !granted && canAskAgain ? 'undetermined' : (status as NotificationPermission);
  },
  async ask() {
    await createChannels();
    await system.requestPermissionsAsync();
  },
  async show({ id, alertId, kind, title, body }) {
    await createChannels();
    await system.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { alertId } },
      trigger: { channelId: kind },
    });
  },
  onOpen(open) {
    const follow = (response: system.NotificationResponse | null): void => {
      if (!response) return;
      system.clearLastNotificationResponse();
      open(String(response.notification.request.content.data?.alertId));
    };
    const subscription = system.addNotificationResponseReceivedListener(follow);
    follow(system.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
