import { create } from 'zustand';

interface ModalsState {
  /** The modals on screen, from bottom to top. */
  modalIds: string[];
}

export const useModals = create<ModalsState>(() => ({ modalIds: [] }));

/** Puts `modalId` on top of the stack. Returns the function that removes it. */
export function pushModal(modalId: string): () => void {
  useModals.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
  return () => useModals.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
}
