import { useMessages } from '@/stores/messages';
import { messageOf } from './errors';

export const toast = {
  success: (text: string): void => useMessages.setState({ toast: { tone: 'success', text } }),
  info: (text: string): void => useMessages.setState({ toast: { tone: 'info', text } }),
  failure: (error: unknown): void => useMessages.setState({ toast: { tone: 'danger', text: messageOf(error) } }),
};
