import { AccessibilityInfo } from 'react-native';
import { useMessages, type ToastMessage } from '@/stores/messages';
import { messageOf } from './errors';

const BASE_DURATION_MS = 2500;
const MS_PER_CHARACTER = 70;

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  useMessages.setState({ toast: null });
}

/** The message stays in the store while it shows, so it outlives a modal that closes under it. */
function showToast(message: ToastMessage): void {
  useMessages.setState({ toast: message });
  AccessibilityInfo.announceForAccessibility(message.text);
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, BASE_DURATION_MS + message.text.length * MS_PER_CHARACTER);
}

export const toast = {
  success: (text: string): void => showToast({ tone: 'success', text }),
  info: (text: string): void => showToast({ tone: 'info', text }),
  failure: (error: unknown): void => showToast({ tone: 'danger', text: messageOf(error) }),
};
