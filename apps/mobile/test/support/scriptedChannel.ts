import type { PushMessage } from '@treile/domain';
import type { PushChannel } from '@/services/push/channel';

/** Emits whatever a test tells it to, while it is registered. */
export class ScriptedChannel implements PushChannel {
  registered = false;
  private readonly handlers = new Set<(message: PushMessage) => void>();

  readonly register = async () => void (this.registered = true);
  readonly unregister = async () => void (this.registered = false);

  onMessage(handler: (message: PushMessage) => void) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  emit(message: PushMessage) {
    if (this.registered) this.handlers.forEach((handle) => handle(message));
  }
}
