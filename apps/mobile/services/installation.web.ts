import type { KeepInstalled } from './platform';

export const keepInstalled: KeepInstalled = (onNewRelease) => {
  const { serviceWorker, storage } = navigator;
  // Asks the browser not to evict waiting photos when its disk runs low.
  void storage.persist();
  if (!serviceWorker) return () => undefined;
  let controlled = serviceWorker.controller !== null;
  const onTakeOver = (): void => {
    if (controlled) onNewRelease(() => location.reload());
    controlled = true;
  };
  // This fails with no signal.
  const lookForRelease = (): void =>
    void serviceWorker
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(() => undefined);
  serviceWorker.addEventListener('controllerchange', onTakeOver);
  window.addEventListener('focus', lookForRelease);
  window.addEventListener('online', lookForRelease);
  lookForRelease();
  return () => {
    serviceWorker.removeEventListener('controllerchange', onTakeOver);
    window.removeEventListener('focus', lookForRelease);
    window.removeEventListener('online', lookForRelease);
  };
};
