import type { PushMessage } from '@treile/domain';

/** How alerts and news of changes reach the signed-in user's device. */
export interface PushChannel {
  register: () => Promise<void>;
  /** Returns what removes the handler. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
  unregister: () => Promise<void>;
}
