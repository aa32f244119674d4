// Sends a worker's statement as text, PDF or Excel, each in one tap. Render it while it is open.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { BottomSheet, FieldFrame, ListRow, ListSection } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { ExportAlert } from './ExportAlert';
import { PeriodBox } from './PeriodBox';
import { useReportExport } from './useReportExport';

const FORMAT_ICONS = { text: 'message-circle', pdf: 'file-text', xlsx: 'grid' };

export function StatementSheet({ workerId, period: initialPeriod, onDismiss }) {
    const { t } = useTranslation();
    const [period, setPeriod] = useState(initialPeriod);
    const workerQuery = useAsyncQuery(useServices().workers.getWorker, [workerId]);
    const { run, pendingFormat, error, clearError } = useReportExport({ onShared: onDismiss });
    const shownError = error ?? workerQuery.error;

    function changePeriod(chosenPeriod) {
        clearError();
        setPeriod(chosenPeriod);
    }

    return (
        <BottomSheet
            title={t('reports.sheet.title')}
            subtitle={workerQuery.data?.name}
            onDismiss={onDismiss}
        >
            <FieldFrame label={t('common.period')}>
                <PeriodBox period={period} onChange={changePeriod} />
            </FieldFrame>
            {shownError ? <ExportAlert error={shownError} /> : null}
            <ListSection>
                {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
                    <ListRow
                        key={format}
                        icon={icon}
                        label={t(`reports.formats.${format}`)}
                        title={t(`reports.formats.${format}`)}
                        subtitle={t(`reports.sheet.${format}`)}
                        aria-busy={format === pendingFormat}
                        trailing={
                            format === pendingFormat ? (
                                <ActivityIndicator aria-hidden size={18} />
                            ) : null
                        }
                        onPress={() => run({ type: 'workerStatement', format, period, workerId })}
                    />
                ))}
            </ListSection>
        </BottomSheet>
    );
}
