// The daily attendance of the chosen site and date.
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, ScreenLayout } from '../../../components/ds';
import { useServices, useToday } from '../../../context/RuntimeContext';
import { getEarlierDate } from '../../../domain/dates';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';
import { DraftGuard } from '../editor/DraftGuard';
import { createDraftStore } from '../editor/draftStore';
import { BorrowWorkerSheet } from './BorrowWorkerSheet';
import { DailyFooter } from './DailyFooter';
import { DailyToolbar } from './DailyToolbar';
import { RosterList } from './RosterList';

function createSelection(siteId, date) {
    return { siteId, date, borrowedWorkerIds: [], draftStore: createDraftStore() };
}

export function DailyAttendanceEditor({ initialSiteId, initialDate }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const services = useServices();
    const today = useToday();
    const guardRef = useRef(null);
    const [isBorrowSheetOpen, setIsBorrowSheetOpen] = useState(false);
    const [selection, setSelection] = useState(() =>
        createSelection(initialSiteId, getEarlierDate(initialDate ?? today, today)),
    );
    const { siteId, date, borrowedWorkerIds, draftStore } = selection;
    const storeSiteAction = useAsyncAction((chosenSiteId) =>
        services.settings.setLastSiteId(chosenSiteId),
    );

    // The list stays while a borrowed worker loads, but never under another site or date.
    const query = useAsyncQuery(
        services.attendance.loadDailyAttendance,
        [{ siteId, date, borrowedWorkerIds }],
        { keepsPreviousData: true },
    );
    const day = query.data?.site.id === siteId && query.data.date === date ? query.data : undefined;

    async function changeDate(chosenDate) {
        if (chosenDate !== date && (await guardRef.current.confirmDiscard())) {
            setSelection(createSelection(siteId, chosenDate));
        }
    }

    async function changeSite(chosenSiteId) {
        if (chosenSiteId !== siteId && (await guardRef.current.confirmDiscard())) {
            setSelection(createSelection(chosenSiteId, date));
            await storeSiteAction.run(chosenSiteId);
        }
    }

    function borrowWorker(workerId) {
        setSelection({ ...selection, borrowedWorkerIds: [...borrowedWorkerIds, workerId] });
        draftStore.getState().setScrollRequest({ workerId });
    }

    /** A past day stays open, because the next one is usually filled in too. */
    async function finishSave() {
        if (date === today) {
            guardRef.current.allowLeave();
            navigation.goBack();
            return;
        }
        await query.reload();
        draftStore.getState().clearInput();
    }

    const openBorrowSheet = () => setIsBorrowSheetOpen(true);
    return (
        <ScreenLayout
            isScrollable={false}
            title={t('attendance.daily.title')}
            actions={[
                {
                    icon: 'user-plus',
                    label: t('attendance.daily.borrow'),
                    isDisabled: !day,
                    onPress: openBorrowSheet,
                },
            ]}
            toolbar={
                <DailyToolbar
                    selection={selection}
                    day={day}
                    onChangeDate={changeDate}
                    onChangeSite={changeSite}
                />
            }
            footer={<DailyFooter day={day} draftStore={draftStore} onSaved={finishSave} />}
        >
            <DraftGuard ref={guardRef} draftStore={draftStore} />
            <QueryView query={{ ...query, data: day }}>
                {() => <RosterList day={day} draftStore={draftStore} onBorrow={openBorrowSheet} />}
            </QueryView>
            {isBorrowSheetOpen && day ? (
                <BorrowWorkerSheet
                    day={day}
                    onSelect={borrowWorker}
                    onAddWorker={() => navigation.navigate('WorkerForm', { defaultSiteId: siteId })}
                    onDismiss={() => setIsBorrowSheetOpen(false)}
                />
            ) : null}
        </ScreenLayout>
    );
}
