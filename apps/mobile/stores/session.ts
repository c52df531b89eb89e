import type { Instant, SignableKind, SignIn } from '@treile/domain';
import { create } from 'zustand';

/** The device is going from hand to hand for these records' signatures, until its owner types `pin`. */
export interface HandOver {
  title: string;
  records: { kind: SignableKind; id: string }[];
  pin: string;
}

interface SessionState {
  /** False until the device's stored sign-in, records and queue have been read. */
  restored: boolean;
  signIn: SignIn | null;
  handOver: HandOver | null;
  companyId: string | null;
  /** The site that the user last picked in a form. */
  siteId: string | null;
  /** When the server last took a write or sent the field pack. */
  syncedAt: Instant | null;
  /** Set when the server, not the user, ended the sign-in. */
  expiredEmail: string | null;
  /** The screen in use, to come back to after signing in or after Android closes the app. */
  returnTo: string;
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  signIn: null,
  handOver: null,
  companyId: null,
  siteId: null,
  syncedAt: null,
  expiredEmail: null,
  returnTo: '/',
}));

export function currentUserId(): string | undefined {
  return useSession.getState().signIn?.user.id;
}
