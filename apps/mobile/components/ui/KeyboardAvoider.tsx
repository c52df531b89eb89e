import { useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type KeyboardAvoidingViewProps } from 'react-native';

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Pads its children above the keyboard. Its parent must start at the top of the window. */
export function KeyboardAvoider(props: KeyboardAvoidingViewProps): ReactElement {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  // On edge-to-edge Android, React Native 0.83 keeps the system bars' height as padding after the keyboard hides.
  const enabled = Platform.OS !== 'android' || isKeyboardVisible;
  return <KeyboardAvoidingView behavior="padding" enabled={enabled} {...props} />;
}
