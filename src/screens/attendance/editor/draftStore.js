// The unsaved input for one site and date. It is kept apart from the loaded data, which reloads
// after every commit, and outside the rows, which the list recycles.
import { createStore } from 'zustand/vanilla';

import { isDraftChanged } from '../../../domain/entryDraft';
import { hasChanges } from '../../../utils/collections';

const NO_INPUT = {
    /** By worker id. It holds only drafts that differ from the stored entry. */
    entryDrafts: {},
    /** The changed day log, or null. */
    dayLogDraft: null,
    /** The drafts that "Mark all full" created, by worker id, or null. */
    undoableDrafts: null,
    /** The overtime hours last entered here, or null. */
    lastOvertimeHours: null,
    /** Why the last save was rejected: `{ message, workerId, field }`, or null. */
    failure: null,
    /** `{ workerId }` of the row that the list is to scroll to, or null. */
    scrollRequest: null,
    /** By worker id: true if the row shows all of its fields. */
    expandedRows: {},
};

export function selectIsDirty({ entryDrafts, dayLogDraft }) {
    return Object.keys(entryDrafts).length > 0 || dayLogDraft !== null;
}

export function createDraftStore() {
    return createStore((set) => ({
        ...NO_INPUT,

        setEntryDraft: (row, draft) =>
            set((state) => {
                const { [row.workerId]: previousDraft, ...otherDrafts } = state.entryDrafts;
                return {
                    entryDrafts: isDraftChanged(row, draft)
                        ? { ...otherDrafts, [row.workerId]: draft }
                        : otherDrafts,
                    failure: state.failure?.workerId === row.workerId ? null : state.failure,
                };
            }),

        removeEntryDraft: (workerId) =>
            set((state) => {
                const { [workerId]: removedDraft, ...entryDrafts } = state.entryDrafts;
                const expandedRows = { ...state.expandedRows, [workerId]: false };
                return { entryDrafts, expandedRows, failure: null };
            }),

        addUndoableDrafts: (undoableDrafts) =>
            set((state) => ({
                entryDrafts: { ...state.entryDrafts, ...undoableDrafts },
                undoableDrafts,
            })),

        /** Rows edited since keep their input. */
        removeUndoableDrafts: () =>
            set(({ entryDrafts, undoableDrafts }) => ({
                entryDrafts: Object.fromEntries(
                    Object.entries(entryDrafts).filter(
                        ([workerId, draft]) => draft !== undoableDrafts[workerId],
                    ),
                ),
                undoableDrafts: null,
                failure: null,
            })),

        setDayLogDraft: (storedDayLog, draft) =>
            set((state) => ({
                dayLogDraft: hasChanges(storedDayLog, draft) ? draft : null,
                failure: state.failure?.workerId ? state.failure : null,
            })),

        setLastOvertimeHours: (lastOvertimeHours) => set({ lastOvertimeHours }),

        setRowExpanded: (workerId, isExpanded) =>
            set((state) => ({ expandedRows: { ...state.expandedRows, [workerId]: isExpanded } })),

        setScrollRequest: (scrollRequest) => set({ scrollRequest }),

        setFailure: (failure) => set({ failure }),

        clearInput: () => set(NO_INPUT),
    }));
}
