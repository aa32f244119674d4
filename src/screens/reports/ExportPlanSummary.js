// What Generate will write, from the query of planExport.
import { useTranslation } from 'react-i18next';

import { AppText, InlineAlert } from '../../components/ds';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import { joinDetails } from '../../i18n/labels';
import { ExportAlert } from './ExportAlert';

export function ExportPlanSummary({ query, needsWorker }) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    const plan = query.data;

    function describePlan() {
        if (needsWorker) {
            return t('reports.chooseWorker');
        }
        return plan
            ? joinDetails(
                  t('reports.rowCount', { count: plan.rowCount }),
                  t('reports.fileCount', { count: plan.fileCount }),
              )
            : '…';
    }

    if (query.error) {
        return (
            <InlineAlert
                tone="danger"
                title={t('common.loadFailed')}
                message={describeError(query.error)}
                action={{ label: t('common.tryAgain'), onPress: query.reload }}
            />
        );
    }
    if (plan?.rowCount === 0) {
        return <ExportAlert error={{ code: 'NOTHING_TO_EXPORT' }} />;
    }
    return (
        <AppText isNumeric accessibilityLiveRegion="polite" variant="secondary" align="center">
            {describePlan()}
        </AppText>
    );
}
