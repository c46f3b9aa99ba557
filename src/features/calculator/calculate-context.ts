import { createContext } from 'react';

/** The action of both check marks and the Enter key, which therefore share one guard against a double tap. */
export const CalculateContext = createContext<(() => void) | undefined>(undefined);
