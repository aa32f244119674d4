// Tells the screens beneath the lock whether it is shown.
import { createContext, useContext } from 'react';

export const AppLockContext = createContext(false);

export function useIsAppLocked() {
    return useContext(AppLockContext);
}
