/** Upper bounds on iOS. A system picker slides away, and `AppModal` closes with no animation. */
const DISMISSAL_MS = { picker: 600, modal: 150 };

let dismissalEndsAt = 0;

/** Call when a modal or a system picker starts to close. */
export function recordDismissal(kind: keyof typeof DISMISSAL_MS): void {
  dismissalEndsAt = Math.max(dismissalEndsAt, performance.now() + DISMISSAL_MS[kind]);
}

/** UIKit drops a presentation that starts during a dismissal, and React Native does not retry it. */
export function getPresentationDelayMs(): number {
  return Math.max(0, dismissalEndsAt - performance.now());
}
