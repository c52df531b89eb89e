import { createContext } from 'react';
import type { View } from 'react-native';

/** The fields of a dialog that show an error. Each field adds and removes itself. */
export const InvalidFieldsContext = createContext<Set<View> | undefined>(undefined);
