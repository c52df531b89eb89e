import type { TabNews, Tabs } from './platform';

const channel = new BroadcastChannel('treile');

export const tabs: Tabs = {
  exclusively: async (lock, act) => await navigator.locks.request(`treile/${lock}`, act),
  announce: (news) => channel.postMessage(news),
  listen(hear) {
    const onMessage = (event: MessageEvent<TabNews>): void => hear(event.data);
    // An announcement can overtake the localStorage change that it is about; this event never does.
    const onStorage = ({ key }: StorageEvent): void => hear(key?.startsWith('treile/') ? 'queue' : 'session');
    channel.addEventListener('message', onMessage);
    window.addEventListener('storage', onStorage);
    return () => {
      channel.removeEventListener('message', onMessage);
      window.removeEventListener('storage', onStorage);
    };
  },
};
