import type { AppProcess } from '../support/appProcess';

interface Request {
  content: { title: string; body: string };
}

/** The system's side of expo-notifications. */
export class NotificationCentre {
  readonly shown: Request[] = [];
  status = 'undetermined';
  private readonly listeners = new Set<(response: unknown) => void>();

  press(request: Request) {
    this.listeners.forEach((hear) => hear({ notification: { request } }));
  }

  module(app: AppProcess) {
    return {
      ...app.bind({
        getPermissionsAsync: async () => ({
          // Android 13 and later report `denied` before the first request.
          status: this.status === 'undetermined' && process.env.EXPO_OS === 'android' ? 'denied' : this.status,
          granted: this.status === 'granted',
          canAskAgain: this.status !== 'denied',
        }),
        requestPermissionsAsync: async () => ({ status: (this.status = 'granted') }),
        setNotificationChannelAsync: async () => null,
        scheduleNotificationAsync: async (request: Request) => this.shown.push(request),
      }),
      AndroidImportance: { MAX: 7 },
      setNotificationHandler: () => undefined,
      getLastNotificationResponse: () => null,
      clearLastNotificationResponse: () => undefined,
      addNotificationResponseReceivedListener: (listener: (response: unknown) => void) =>
        app.listen(this.listeners, listener),
    };
  }
}
