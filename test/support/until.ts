import { setTimeout as pause } from 'node:timers/promises';

/** Asks until `find` gives something, and fails naming `what` if it never does. */
export async function until<Found>(
  what: string,
  find: () => Found | Promise<Found>,
  timeoutMs = Number(process.env.TEST_TIMEOUT_MS ?? 50_000),
): Promise<Exclude<NonNullable<Found>, false>> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const found = await find();
    if (found) return found as Exclude<NonNullable<Found>, false>;
    await pause(25);
  }
  throw new Error(`Gave up waiting for ${what}.`);
}
