import type { SignIn } from '@treile/domain';
import { create } from 'zustand';

interface SessionState {
  /** False until the device's stored sign-in, records and queue have been read. */
  restored: boolean;
  signIn: SignIn | null;
  companyId: string | null;
  /** The site that the user last picked in a form. */
  siteId: string | null;
  /** Set when the server, not the user, ended the sign-in. */
  expiredEmail: string | null;
  /** The screen that signing in leads to. */
  returnTo: string;
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  signIn: null,
  companyId: null,
  siteId: null,
  expiredEmail: null,
  returnTo: '/',
}));

export function currentUserId(): string | undefined {
  return useSession.getState().signIn?.user.id;
}
