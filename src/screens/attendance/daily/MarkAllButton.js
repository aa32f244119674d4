// "Mark all full", which fills only unmarked and unlocked rows, and its Undo.
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LinkButton } from '../../../components/ds';
import {
    applyExtraDayChoice,
    applyStatus,
    createEntryDraft,
    needsExtraDayChoice,
} from '../../../domain/entryDraft';
import { listUnmarkedRows } from '../../../domain/roster';
import { requestExtraDayChoice } from '../editor/requestExtraDayChoice';

function listMarkableRows(day, { entryDrafts }) {
    return listUnmarkedRows(day, entryDrafts).filter((row) => !row.paidSettlement);
}

function createFullDraft(row) {
    return applyStatus(createEntryDraft(row), 'full', row.payTerms);
}

export function MarkAllButton({ day, draftStore }) {
    const { t } = useTranslation();
    const canUndo = useStore(draftStore, (state) => state.undoableDrafts !== null);
    const canMark = useStore(draftStore, (state) => listMarkableRows(day, state).length > 0);
    const { addUndoableDrafts, removeUndoableDrafts } = draftStore.getState();

    async function markAllFull() {
        const rows = listMarkableRows(day, draftStore.getState());
        const drafts = Object.fromEntries(rows.map((row) => [row.workerId, createFullDraft(row)]));
        const extraDayRows = rows.filter((row) => needsExtraDayChoice(row, drafts[row.workerId]));
        if (extraDayRows.length > 0) {
            const canSkip = extraDayRows.length < rows.length;
            const choice = await requestExtraDayChoice(t, extraDayRows, { canSkip });
            if (!choice) {
                return;
            }
            for (const row of extraDayRows) {
                if (choice === 'skip') {
                    delete drafts[row.workerId];
                } else {
                    drafts[row.workerId] = applyExtraDayChoice(row, drafts[row.workerId], choice);
                }
            }
        }
        addUndoableDrafts(drafts);
    }

    return canUndo ? (
        <LinkButton label={t('common.undo')} onPress={removeUndoableDrafts} />
    ) : (
        <LinkButton
            label={t('attendance.daily.markAllFull')}
            isDisabled={!canMark}
            onPress={markAllFull}
        />
    );
}
