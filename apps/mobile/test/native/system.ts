import type * as ReactNative from 'react-native';
import type { AppProcess } from '../support/appProcess';

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** React Native's own ties to the system: the screen, alerts, and whether the app is in front. */
export class System {
  alert?: { title: string; message?: string; buttons: ReactNative.AlertButton[] };
  private readonly listeners = new Set<(state: ReactNative.AppStateStatus) => void>();

  answerAlert(label: string) {
    const button = this.alert?.buttons.find(({ text }) => text === label);
    if (!button) throw new Error(`No alert offers "${label}".`);
    this.alert = undefined;
    button.onPress?.();
  }

  setAppState(state: ReactNative.AppStateStatus) {
    this.listeners.forEach((hear) => hear(state));
  }

  attach(app: AppProcess, { Alert, AppState, Dimensions }: typeof ReactNative) {
    this.alert = undefined;
    Dimensions.set({ window: SCREEN, screen: SCREEN });
    Alert.alert = (title, message, buttons = []) => (this.alert = { title, message, buttons });
    AppState.currentState = 'active';
    app.listen(this.listeners, (state) => (AppState.currentState = state));
    AppState.addEventListener = (type, listener) =>
      app.listen<ReactNative.AppStateStatus>(type === 'change' ? this.listeners : new Set(), listener);
  }
}
