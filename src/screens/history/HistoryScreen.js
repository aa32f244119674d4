// Edits, deletions, recalculations and reopenings, newest first.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
    EmptyView,
    FilterBar,
    GroupedList,
    NoMatchesView,
    OptionChip,
    QueryView,
    ScreenLayout,
} from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { toDateString } from '../../domain/dates';
import { useDayTitle } from '../../hooks/useDayTitle';
import { useWorkerOptions } from '../../hooks/useOptions';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { createOptions } from '../../i18n/labels';
import { HISTORY_RECORD_TYPES } from './describeHistoryEvent';
import { HistoryEventRow } from './HistoryEventRow';

export function HistoryScreen({ route }) {
    const { t } = useTranslation();
    const getDayTitle = useDayTitle();
    const workerOptions = useWorkerOptions();
    const [filter, setFilter] = useState(route.params ?? {});
    const query = usePagedQuery(useServices().history.listHistoryEvents, filter);
    const hasUserFilter = filter !== route.params && Boolean(filter.workerId || filter.recordType);

    const toolbar = (
        <FilterBar>
            <OptionChip
                label={t('history.recordType')}
                allLabel={t('history.allRecords')}
                options={createOptions(t, 'history.record', HISTORY_RECORD_TYPES)}
                value={filter.recordType}
                onChange={(recordType) => setFilter({ ...filter, recordType })}
            />
            <OptionChip
                label={t('common.worker')}
                allLabel={t('common.allWorkers')}
                options={workerOptions}
                value={filter.workerId}
                onChange={(workerId) => setFilter({ ...filter, workerId })}
            />
        </FilterBar>
    );
    const emptyView = hasUserFilter ? (
        <NoMatchesView onClear={() => setFilter({})} />
    ) : (
        <EmptyView
            icon="rotate-ccw"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
        />
    );

    return (
        <ScreenLayout isScrollable={false} title={t('history.title')} toolbar={toolbar}>
            <QueryView query={query}>
                {(events) => (
                    <GroupedList
                        items={events}
                        getKey={(event) => String(event.sequence)}
                        getSectionTitle={(event) => getDayTitle(toDateString(event.createdAt))}
                        renderRow={(event) => <HistoryEventRow event={event} />}
                        emptyView={emptyView}
                        onEndReached={query.loadMore}
                    />
                )}
            </QueryView>
        </ScreenLayout>
    );
}
