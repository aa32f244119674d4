// One worker's draft and the ways to change it. A change to a locked row asks to reopen first.
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../../../context/RuntimeContext';
import { MAX_OVERTIME_HOURS } from '../../../domain/constants';
import {
    applyExtraDayChoice,
    applyOvertimeHours,
    applyStatus,
    calculateDraftAmount,
    createEntryDraft,
    needsExtraDayChoice,
} from '../../../domain/entryDraft';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { requestExtraDayChoice } from './requestExtraDayChoice';

export function useEntryEditor({ day, row, draftStore }) {
    const { t } = useTranslation();
    const { reopenSettlement } = useServices().settlements;
    const { workerId, name, payTerms, paidSettlement } = row;
    const changedDraft = useStore(draftStore, (state) => state.entryDrafts[workerId]);
    const failure = useStore(draftStore, (state) =>
        state.failure?.workerId === workerId ? state.failure : null,
    );
    const draft = changedDraft ?? createEntryDraft(row);
    const { setEntryDraft, setLastOvertimeHours } = draftStore.getState();

    const reopenAction = useAsyncAction(() => reopenSettlement(paidSettlement.id), {
        getConfirmation: () => ({
            title: t('common.reopen.title'),
            message: t('common.reopen.message', { ...paidSettlement, workerName: name }),
            confirmLabel: t('common.reopen.confirm'),
        }),
        onSuccess: (_result, applyChange) => applyChange?.(),
    });

    function runUnlocked(applyChange) {
        return paidSettlement ? reopenAction.run(applyChange) : applyChange();
    }

    async function setStatus(status) {
        const markedDraft = applyStatus(draft, status, {
            standardHours: payTerms.standardHours,
            lastOvertimeHours: draftStore.getState().lastOvertimeHours ?? day.lastOvertimeHours,
        });
        if (!needsExtraDayChoice(row, markedDraft)) {
            setEntryDraft(row, markedDraft);
            return;
        }
        const choice = await requestExtraDayChoice(t, [row]);
        if (choice) {
            setEntryDraft(row, applyExtraDayChoice(row, markedDraft, choice));
        }
    }

    function setOvertimeHours(overtimeHours) {
        setEntryDraft(row, applyOvertimeHours(draft, overtimeHours));
        if (overtimeHours > 0 && overtimeHours <= MAX_OVERTIME_HOURS) {
            setLastOvertimeHours(overtimeHours);
        }
    }

    return {
        draft,
        failure,
        amountMinorUnits: calculateDraftAmount(draft, payTerms),
        reopenSettlement: reopenAction.run,
        changeStatus: (status) => runUnlocked(() => setStatus(status)),
        changeOvertimeHours: (overtimeHours) => runUnlocked(() => setOvertimeHours(overtimeHours)),
        changeFields: (changes) => runUnlocked(() => setEntryDraft(row, { ...draft, ...changes })),
    };
}
