import { useMessages } from '@/stores/messages';
import type { Confirm } from './platform';

export const confirm: Confirm = (question) =>
  new Promise<boolean>((answer) => useMessages.setState({ question: { ...question, answer } })).finally(() =>
    useMessages.setState({ question: null }),
  );
