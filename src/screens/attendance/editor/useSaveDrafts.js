// Saves a draft store's input. A rejected save keeps the input and points at the field.
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../context/RuntimeContext';
import { needsExtraDayChoice } from '../../../domain/entryDraft';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useErrorDescriber } from '../../../hooks/useErrorDescriber';
import { showSuccessToast } from '../../../utils/toasts';

/** A schema names its field by path, such as `entries.3.hours`; a rule names the worker. */
function locateFailure({ field, workerId } = {}, entries) {
    const [, entryIndex, entryField] = field?.match(/^entries\.(\d+)\.(\w+)$/) ?? [];
    return entryField
        ? { workerId: entries[entryIndex].workerId, field: entryField }
        : { workerId, field };
}

/** Returns `{ run, isPending }`. `onSaved` may be asynchronous, and is awaited. */
export function useSaveDrafts({ day, draftStore, onSaved }) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    const { saveDailyAttendance } = useServices().attendance;

    function listChangedRows() {
        const { entryDrafts } = draftStore.getState();
        return day.rows
            .filter((row) => entryDrafts[row.workerId])
            .map((row) => ({ row, workerId: row.workerId, draft: entryDrafts[row.workerId] }));
    }

    async function saveDrafts(_input, { acceptedWarnings }) {
        const { dayLogDraft, setFailure } = draftStore.getState();
        const changedRows = listChangedRows();
        const isEveryExtraDayAccepted = !changedRows.some(({ row, draft }) =>
            needsExtraDayChoice(row, draft),
        );
        setFailure(null);
        await saveDailyAttendance(
            {
                siteId: day.site.id,
                date: day.date,
                entries: changedRows.map(({ workerId, draft }) => ({ workerId, ...draft })),
                dayLog: dayLogDraft ?? undefined,
            },
            {
                acceptedWarnings: isEveryExtraDayAccepted
                    ? [...acceptedWarnings, 'OVER_ONE_DAY']
                    : acceptedWarnings,
            },
        );
        showSuccessToast(t('attendance.saved'));
        await onSaved();
    }

    function showFailure(error) {
        const { setFailure, setRowExpanded, setScrollRequest } = draftStore.getState();
        const { workerId, field } = locateFailure(error.parameters, listChangedRows());
        setFailure({ message: describeError(error), workerId, field });
        if (workerId) {
            setRowExpanded(workerId, true);
            setScrollRequest({ workerId });
        }
    }

    return useAsyncAction(saveDrafts, { onError: showFailure });
}
