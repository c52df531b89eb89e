import type * as ReactNative from 'react-native';
import type { AppProcess } from '../support/appProcess';

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SYSTEM_BARS_HEIGHT = 72;

/** React Native's own ties to the system: the screen, alerts, links, Back, the keyboard and whether the app is in front. */
export class System {
  alert?: { title: string; message?: string; buttons: ReactNative.AlertButton[] };
  private readonly listeners = new Set<(state: ReactNative.AppStateStatus) => void>();
  private readonly linkListeners = new Set<(event: { url: string }) => void>();
  private readonly backHandlers = new Set<() => boolean | null | undefined>();
  private deviceEvents?: typeof ReactNative.DeviceEventEmitter;

  openLink(url: string) {
    this.linkListeners.forEach((listener) => listener({ url }));
  }

  /** Calls the handlers from newest to oldest, until one returns true. */
  pressBack() {
    [...this.backHandlers].reverse().some((handler) => handler());
  }

  /** Emits both platforms' events. For a hidden keyboard, Android's `screenY` excludes the system bars. */
  setKeyboardHeight(height: number) {
    const change = height > 0 ? 'Show' : 'Hide';
    const screenY = SCREEN.height - (height || SYSTEM_BARS_HEIGHT);
    const event = { endCoordinates: { screenX: 0, screenY, width: SCREEN.width, height } };
    this.deviceEvents?.emit(`keyboardWill${change}`, event);
    this.deviceEvents?.emit(`keyboardDid${change}`, event);
  }

  answerAlert(label: string) {
    const button = this.alert?.buttons.find(({ text }) => text === label);
    if (!button) throw new Error(`No alert offers "${label}".`);
    this.alert = undefined;
    button.onPress?.();
  }

  setAppState(state: ReactNative.AppStateStatus) {
    this.listeners.forEach((hear) => hear(state));
  }

  attach(
    app: AppProcess,
    { Alert, AppState, BackHandler, DeviceEventEmitter, Dimensions, Linking }: typeof ReactNative,
  ) {
    this.alert = undefined;
    this.deviceEvents = DeviceEventEmitter;
    this.backHandlers.clear();
    BackHandler.addEventListener = (_type, handler) => {
      this.backHandlers.add(handler);
      return { remove: () => this.backHandlers.delete(handler) };
    };
    Linking.addEventListener = (_type, listener) =>
      app.listen(this.linkListeners, listener) as unknown as ReactNative.EmitterSubscription;
    Dimensions.set({ window: SCREEN, screen: SCREEN });
    Alert.alert = (title, message, buttons = []) => (this.alert = { title, message, buttons });
    AppState.currentState = 'active';
    app.listen(this.listeners, (state) => (AppState.currentState = state));
    AppState.addEventListener = (type, listener) =>
      app.listen<ReactNative.AppStateStatus>(type === 'change' ? this.listeners : new Set(), listener);
  }
}
