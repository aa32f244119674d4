// Chooses a report, its period, filters and format, and shares it. The route's params prefill it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, ButtonRow, ScreenLayout, SegmentedChoice } from '../../components/ds';
import { FormCard } from '../../components/form';
import { useServices, useToday } from '../../context/RuntimeContext';
import { getPresetPeriod } from '../../domain/periodPresets';
import { REPORT_FORMATS } from '../../domain/schemas/report';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { createOptions } from '../../i18n/labels';
import { ExportAlert } from './ExportAlert';
import { ExportPlanSummary } from './ExportPlanSummary';
import { ExportProgressSheet } from './ExportProgressSheet';
import { PeriodField } from './PeriodField';
import { ReportFilters } from './ReportFilters';
import { ReportTypeGrid } from './ReportTypeGrid';
import { useReportExport } from './useReportExport';

const MAX_ROW_COUNT_WITHOUT_PROGRESS = 5000;
// The period of a type until the user chooses one. Any other type starts at this month.
const DEFAULT_PRESETS = { fullData: 'allDates', siteCost: 'allDates', payrollSheet: 'lastMonth' };

function isLargeExportRunning({ rowCount, fileCount, writtenFileCount }) {
    const isLarge = rowCount > MAX_ROW_COUNT_WITHOUT_PROGRESS || fileCount > 1;
    return isLarge && writtenFileCount < fileCount;
}

export function ReportsScreen({ route }) {
    const { t } = useTranslation();
    const today = useToday();
    const [choices, setChoices] = useState({ format: 'pdf', ...route.params });
    const type = choices.type ?? 'attendanceTable';
    const period = choices.period ?? getPresetPeriod(DEFAULT_PRESETS[type] ?? 'thisMonth', today);
    const request = { ...choices, type, period };
    const needsWorker = type === 'workerStatement' && !request.workerId;
    const planQuery = useAsyncQuery(useServices().reports.planExport, [request], {
        isEnabled: !needsWorker,
    });
    const reportExport = useReportExport();
    const { error, pendingFormat, progress } = reportExport;

    function changeChoices(changes) {
        reportExport.clearError();
        setChoices({ ...choices, ...changes });
    }

    // A statement's worker would otherwise filter the cash book, out of sight on a small screen.
    function changeType(chosenType) {
        if (chosenType !== type) {
            changeChoices({ type: chosenType, workerId: null, cashType: null });
        }
    }

    const footer = (
        <>
            {error ? (
                <ExportAlert error={error} />
            ) : (
                <ExportPlanSummary query={planQuery} needsWorker={needsWorker} />
            )}
            <ButtonRow>
                <SegmentedChoice
                    label={t('reports.format')}
                    options={createOptions(t, 'reports.formats', REPORT_FORMATS)}
                    value={request.format}
                    onChange={(format) => changeChoices({ format })}
                />
                <ActionButton
                    icon="share"
                    label={t('reports.generate')}
                    isBusy={Boolean(pendingFormat)}
                    isDisabled={needsWorker || planQuery.data?.rowCount === 0}
                    onPress={() => reportExport.run(request)}
                />
            </ButtonRow>
        </>
    );

    return (
        <ScreenLayout title={t('reports.title')} footer={footer}>
            <ReportTypeGrid value={type} onChange={changeType} />
            <FormCard>
                <PeriodField
                    period={period}
                    onChange={(value) => changeChoices({ period: value })}
                />
                <ReportFilters request={request} onChange={changeChoices} />
            </FormCard>
            {progress && isLargeExportRunning(progress) ? (
                <ExportProgressSheet progress={progress} onCancel={reportExport.cancel} />
            ) : null}
        </ScreenLayout>
    );
}
