// What a ledger holds, and what is still owed in it.
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, MetricsPanel } from '../../components/ds';
import { useSettings } from '../../context/RuntimeContext';
import { createFormatters } from '../../i18n/formatters';

/** `currency` is the ledger's own, which for a backup can differ from the phone's. */
export function LedgerOverview({ title, overview, currency }) {
    const { t } = useTranslation();
    const { locale } = useSettings();
    const { formatDecimal, formatMoney } = createFormatters({ locale, currency });
    const { owedToWorkersMinorUnits, owedByWorkersMinorUnits, owedWorkerCount } = overview;
    const metrics = ['siteCount', 'workerCount', 'entryCount'].map((field) => ({
        label: t(`backup.overview.${field}`),
        value: formatDecimal(overview[field]),
    }));
    return (
        <ListSection title={title}>
            <MetricsPanel isFramed={false} metrics={metrics} />
            <ListRow
                title={t('home.cashBalance')}
                value={formatMoney(overview.cashBalanceMinorUnits)}
            />
            <ListRow
                title={t('backup.overview.owedToWorkers')}
                subtitle={
                    owedWorkerCount > 0 && t('common.workerCount', { count: owedWorkerCount })
                }
                value={formatMoney(owedToWorkersMinorUnits)}
                valueTone={owedWorkerCount > 0 ? 'warning' : undefined}
            />
            {owedByWorkersMinorUnits > 0 ? (
                <ListRow
                    title={t('backup.overview.owedByWorkers')}
                    value={formatMoney(owedByWorkersMinorUnits)}
                />
            ) : null}
        </ListSection>
    );
}
