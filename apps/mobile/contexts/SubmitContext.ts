import { createContext } from 'react';

/** What Enter does in a form's single-line fields. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);
