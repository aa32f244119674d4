// Lets a screen repeat the launch after it has replaced the ledger.
import { createContext, useContext } from 'react';

export const RelaunchContext = createContext(null);

/** Returns the function that unmounts every screen, opens the ledger again and shows Home. */
export function useRelaunch() {
    return useContext(RelaunchContext);
}
