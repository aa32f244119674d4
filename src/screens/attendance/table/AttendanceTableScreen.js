// The attendance table: a month of workers against days, by site or project.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
    EmptyView,
    FilterBar,
    MonthStepper,
    NoMatchesView,
    OptionChip,
    QueryView,
    ScreenLayout,
} from '../../../components/ds';
import { useServices, useToday } from '../../../context/RuntimeContext';
import { getEarlierDate, getMonth, getMonthPeriod } from '../../../domain/dates';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProjectOptions, useSiteOptions } from '../../../hooks/useOptions';
import { joinDetails } from '../../../i18n/labels';
import { SPACING } from '../../../theme/tokens';
import { AttendanceGrid } from './AttendanceGrid';
import { TableLegend } from './TableLegend';

export function AttendanceTableScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    const today = useToday();
    const [month, setMonth] = useState(route.params?.month ?? getMonth(today));
    const [siteId, setSiteId] = useState(route.params?.siteId ?? null);
    const [projectId, setProjectId] = useState(route.params?.projectId ?? null);
    const siteOptions = useSiteOptions({ includesClosed: true });
    const projectOptions = useProjectOptions(siteId, { includesClosed: true });
    const filter = { period: getMonthPeriod(month), siteId, projectId };
    const query = useAsyncQuery(useServices().attendanceTable.loadAttendanceTable, [filter]);
    const summary = query.data
        ? joinDetails(
              t('common.workerCount', { count: query.data.rows.length }),
              t('common.dayCount', { count: query.data.totals.dayCount }),
              formatMoney(query.data.totals.wagesMinorUnits),
          )
        : '—';

    function changeSite(chosenSiteId) {
        if (chosenSiteId !== siteId) {
            setSiteId(chosenSiteId);
            setProjectId(null);
        }
    }

    function openDay(date) {
        navigation.navigate('DailyAttendance', { siteId, date });
    }

    function openEntry(workerId, date) {
        navigation.navigate('EntryForm', { workerId, date, siteId, projectId });
    }

    function renderTable(table) {
        if (table.rows.length > 0) {
            return (
                <>
                    <AttendanceGrid
                        table={table}
                        onOpenDay={openDay}
                        onOpenEntry={openEntry}
                        onOpenWorker={(workerId) =>
                            navigation.navigate('WorkerProfile', { workerId })
                        }
                    />
                    <TableLegend table={table} spansSites={!siteId && siteOptions.length > 1} />
                </>
            );
        }
        return siteId || projectId ? (
            <NoMatchesView
                onClear={() => {
                    setSiteId(null);
                    setProjectId(null);
                }}
            />
        ) : (
            <EmptyView
                icon="calendar"
                title={t('attendance.table.empty')}
                action={{
                    label: t('home.takeAttendance'),
                    onPress: () => openDay(getEarlierDate(table.period.to, today)),
                }}
            />
        );
    }

    const toolbar = (
        <View style={styles.toolbar}>
            <MonthStepper month={month} caption={summary} onChange={setMonth} />
            <FilterBar>
                <OptionChip
                    label={t('common.site')}
                    allLabel={t('common.allSites')}
                    options={siteOptions}
                    value={siteId}
                    onChange={changeSite}
                />
                {projectOptions.length > 0 ? (
                    <OptionChip
                        label={t('common.project')}
                        allLabel={t('common.allProjects')}
                        options={projectOptions}
                        value={projectId}
                        onChange={setProjectId}
                    />
                ) : null}
            </FilterBar>
        </View>
    );
    return (
        <ScreenLayout
            isScrollable={false}
            title={t('attendance.table.title')}
            actions={[
                {
                    icon: 'share',
                    label: t('attendance.table.export'),
                    onPress: () =>
                        navigation.navigate('Reports', { type: 'attendanceTable', ...filter }),
                },
            ]}
            toolbar={toolbar}
        >
            <QueryView query={query}>{renderTable}</QueryView>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    toolbar: { paddingTop: SPACING.xs },
});
