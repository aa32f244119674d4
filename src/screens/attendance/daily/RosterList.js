// The day's weather and note, followed by a row for each worker.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyView, GroupedList, LinkButton } from '../../../components/ds';
import { isStartedLater, sortRosterRows } from '../../../domain/roster';
import { DayLogCard } from './DayLogCard';
import { RosterRow } from './RosterRow';

export function RosterList({ day, draftStore, onBorrow }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const listRef = useRef(null);
    const rows = useMemo(() => sortRosterRows(day), [day]);
    const scrollRequest = useStore(draftStore, (state) => state.scrollRequest);

    // A borrowed worker's row arrives after the request, with the next load.
    useEffect(() => {
        const index = rows.findIndex((row) => row.workerId === scrollRequest?.workerId);
        if (index >= 0) {
            listRef.current.scrollToIndex({ index, animated: true });
            draftStore.getState().setScrollRequest(null);
        }
    }, [draftStore, rows, scrollRequest]);

    const emptyView = (
        <>
            <EmptyView
                icon="users"
                title={t('attendance.daily.noCrew.title')}
                message={t('attendance.daily.noCrew.message')}
                action={{
                    label: t('attendance.addWorker'),
                    onPress: () =>
                        navigation.navigate('WorkerForm', { defaultSiteId: day.site.id }),
                }}
            />
            <LinkButton label={t('attendance.daily.noCrew.borrow')} onPress={onBorrow} />
        </>
    );
    return (
        <GroupedList
            ref={listRef}
            items={rows}
            getKey={(row) => row.workerId}
            getSectionTitle={(row) =>
                isStartedLater(row, day.date) ? t('attendance.daily.startedLater') : null
            }
            renderRow={(row) => <RosterRow day={day} row={row} draftStore={draftStore} />}
            header={<DayLogCard day={day} draftStore={draftStore} />}
            emptyView={emptyView}
        />
    );
}
