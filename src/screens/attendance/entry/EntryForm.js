// The entry form: the site, and then the worker's entry there.
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, QueryView, ScreenLayout } from '../../../components/ds';
import { useServices } from '../../../context/RuntimeContext';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';
import { useFormatters } from '../../../hooks/useFormatters';
import { DeleteEntryButton } from '../editor/DeleteEntryButton';
import { DraftGuard } from '../editor/DraftGuard';
import { createDraftStore, selectIsDirty } from '../editor/draftStore';
import { SaveFailureAlert } from '../editor/SaveFailureAlert';
import { useSaveDrafts } from '../editor/useSaveDrafts';
import { EntryCard } from './EntryCard';
import { EntrySiteChoice } from './EntrySiteChoice';

/** A new entry takes `projectId` if that project belongs to the day's site. */
function findWorkerRow(day, workerId, projectId) {
    const row = day.rows.find((candidate) => candidate.workerId === workerId);
    const isSiteProject = day.projects.some((project) => project.id === projectId);
    return isSiteProject ? { ...row, assignedProjectId: projectId } : row;
}

export function EntryForm({ workerDay, date, initialSiteId, initialProjectId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatWeekdayDate } = useFormatters();
    const guardRef = useRef(null);
    const [siteId, setSiteId] = useState(initialSiteId);
    const [draftStore] = useState(createDraftStore);
    const workerId = workerDay.worker.id;
    const query = useAsyncQuery(
        useServices().attendance.loadDailyAttendance,
        [{ siteId, date, borrowedWorkerIds: [workerId] }],
        { isEnabled: Boolean(siteId) },
    );
    const day = query.data;
    const row = day && findWorkerRow(day, workerId, initialProjectId);

    function closeForm() {
        guardRef.current.allowLeave();
        navigation.goBack();
    }

    const saveAction = useSaveDrafts({ day, draftStore, onSaved: closeForm });

    function submitForm() {
        const draftState = draftStore.getState();
        if (selectIsDirty(draftState)) {
            saveAction.run();
        } else if (row.entry) {
            navigation.goBack();
        } else {
            draftState.setFailure({
                workerId,
                field: 'status',
                message: t('errors.CHOICE_REQUIRED'),
            });
        }
    }

    async function changeSite(chosenSiteId) {
        if (chosenSiteId !== siteId && (await guardRef.current.confirmDiscard())) {
            draftStore.getState().clearInput();
            setSiteId(chosenSiteId);
        }
    }

    const footer = (
        <>
            <SaveFailureAlert draftStore={draftStore} />
            <ActionButton
                label={t('common.save')}
                isBusy={saveAction.isPending}
                isDisabled={!day}
                onPress={submitForm}
            />
        </>
    );
    return (
        <ScreenLayout title={formatWeekdayDate(date)} footer={footer}>
            <DraftGuard ref={guardRef} draftStore={draftStore} />
            <EntrySiteChoice workerDay={workerDay} siteId={siteId} onChange={changeSite} />
            {siteId ? (
                <QueryView query={query}>
                    {() => <EntryCard day={day} row={row} draftStore={draftStore} />}
                </QueryView>
            ) : null}
            {row?.entry ? <DeleteEntryButton row={row} onDeleted={closeForm} /> : null}
        </ScreenLayout>
    );
}
