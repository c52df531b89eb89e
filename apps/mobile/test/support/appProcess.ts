const { setTimeout, setInterval } = globalThis;
const never = new Promise<never>(() => undefined);

/** One run of the app. Once killed, its timers stop and its calls to the phone neither act nor return. */
export class AppProcess {
  alive = true;
  private readonly timers: ReturnType<typeof setTimeout>[] = [];

  constructor() {
    const tracked =
      (start: typeof setInterval) =>
      (...args: Parameters<typeof setInterval>) => {
        const timer = start(...args);
        this.timers.push(timer);
        return timer;
      };
    Object.assign(globalThis, { setTimeout: tracked(setTimeout), setInterval: tracked(setInterval) });
  }

  /** Ties a module's asynchronous functions to this run. Each takes a turn of the event loop, like a native call. */
  bind<Calls extends Record<string, (...args: any[]) => Promise<unknown>>>(calls: Calls): Calls {
    const bound = Object.entries(calls).map(([name, call]) => [
      name,
      async (...args: unknown[]) => {
        await new Promise((resume) => setImmediate(resume));
        return this.alive ? call(...args).finally(() => this.alive || never) : never;
      },
    ]);
    return Object.fromEntries(bound);
  }

  /** Adds a listener that hears nothing after this run. */
  listen<News>(listeners: Set<(news: News) => void>, listener: (news: News) => void) {
    const hear = (news: News) => this.alive && listener(news);
    listeners.add(hear);
    return { remove: () => void listeners.delete(hear) };
  }

  kill() {
    this.alive = false;
    this.timers.forEach((timer) => clearTimeout(timer));
  }
}
