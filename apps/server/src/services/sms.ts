/** Send from a job, like mail. */
export interface Sms {
  send: (to: string, text: string) => Promise<void>;
}

/** Posts `{ to, text }` as JSON to the operator's own gateway. */
export function gatewaySms(url: string): Sms {
  return {
    async send(to, text) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ to, text }),
        signal: AbortSignal.timeout(20_000),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
