import { lazy, Suspense, type ReactElement } from 'react';
import { useModals } from '@/stores/modals';

interface ToastLayerProps {
  /** Omitted for the layer below all modals. */
  modalId?: string;
}

// The toast library brings ten icon tables with it, so it stays out of the first load.
const ToastHost = lazy(() => import('./ToastHost').catch(() => ({ default: () => <></> })));

/** A modal is a window of its own, so each has a layer. Only the topmost layer shows the toast. */
export function ToastLayer({ modalId }: ToastLayerProps): ReactElement | null {
  const isTopmost = useModals(({ modalIds }) => modalIds.at(-1) === modalId);
  if (!isTopmost) return null;
  return (
    <Suspense>
      <ToastHost position={modalId ? 'top' : 'bottom'} />
    </Suspense>
  );
}
