import type { User } from '@treile/domain';
import { createContext } from 'react';

/** Screens read the user from here, so that none renders without one while a sign-out unmounts them. */
export const UserContext = createContext<User | null>(null);
