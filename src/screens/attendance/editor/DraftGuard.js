// useDiscardGuard for a draft store; `ref` receives its functions. It is a component so that the
// first edit does not render the whole screen.
import { useImperativeHandle } from 'react';
import { useStore } from 'zustand';

import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { selectIsDirty } from './draftStore';

export function DraftGuard({ ref, draftStore }) {
    const discardGuard = useDiscardGuard(useStore(draftStore, selectIsDirty));
    useImperativeHandle(ref, () => discardGuard);
    return null;
}
