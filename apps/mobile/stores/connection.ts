import { create } from 'zustand';

interface ConnectionState {
  /** Whether our API answered last time. A network that leads nowhere counts as offline. */
  online: boolean;
  /** The server's clock minus the device's, in milliseconds. */
  clockOffset: number;
}

export const useConnection = create<ConnectionState>(() => ({ online: true, clockOffset: 0 }));
