// The user's choices in a payroll run. They are kept apart from the rows, so a reload keeps them.
import { useState } from 'react';

import { useDiscardGuard } from '../../../hooks/useDiscardGuard';

const NO_EDITS = { edits: {}, isDirty: false };

function mapByWorker(lines, getEdit) {
    return Object.fromEntries(lines.map(({ worker }) => [worker.id, getEdit(worker.id)]));
}

export function usePayrollEdits() {
    const [{ edits, isDirty }, setState] = useState(NO_EDITS);
    const { confirmDiscard } = useDiscardGuard(isDirty);

    function editLines(lines, changes) {
        setState((state) => ({
            edits: {
                ...state.edits,
                ...mapByWorker(lines, (workerId) => ({ ...state.edits[workerId], ...changes })),
            },
            isDirty: true,
        }));
    }

    /** Deselects saved lines, so that the rest of a partial payment takes a new decision. */
    function resetSavedLines(lines) {
        setState((state) => ({
            edits: { ...state.edits, ...mapByWorker(lines, () => ({ isSelected: false })) },
            isDirty: false,
        }));
    }

    /** Resolves false if the user keeps the edits. */
    async function discardEdits() {
        const isConfirmed = await confirmDiscard();
        if (isConfirmed) {
            setState(NO_EDITS);
        }
        return isConfirmed;
    }

    return { edits, editLines, resetSavedLines, discardEdits };
}
