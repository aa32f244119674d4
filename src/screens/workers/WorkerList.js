// Active and then inactive workers, below the sums of their balances.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GroupedList, InitialsBadge, ListRow, MetricsPanel } from '../../components/ds';
import { sumBalances } from '../../domain/settlement';
import { useFormatters } from '../../hooks/useFormatters';
import { getRateLabel, joinDetails } from '../../i18n/labels';
import { getBalanceLabel } from './workerLabels';

export function WorkerList({ workers, emptyView }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatters = useFormatters();
    const { owedToWorkersMinorUnits, owedByWorkersMinorUnits } = sumBalances(workers);
    const metrics = [
        { label: t('workers.list.count'), value: formatters.formatDecimal(workers.length) },
        {
            label: t('workers.balance.owedToWorker'),
            value: formatters.formatShortMoney(owedToWorkersMinorUnits),
        },
        {
            label: t('workers.list.owedToYou'),
            value: formatters.formatShortMoney(owedByWorkersMinorUnits),
        },
    ];

    function renderWorker(worker) {
        const { id, name, type, siteNames, balanceMinorUnits } = worker;
        const payLabel = joinDetails(
            type === 'subcontractor' && t('terms.workerType.subcontractor'),
            getRateLabel(t, { formatMoney: formatters.formatShortMoney }, worker),
        );
        return (
            <ListRow
                leading={<InitialsBadge name={name} />}
                title={name}
                subtitle={siteNames ? `${payLabel}\n${siteNames}` : payLabel}
                value={formatters.formatMoney(Math.abs(balanceMinorUnits))}
                valueTone={balanceMinorUnits < 0 ? 'warning' : undefined}
                valueCaption={balanceMinorUnits < 0 ? getBalanceLabel(t, balanceMinorUnits) : null}
                onPress={() => navigation.navigate('WorkerProfile', { workerId: id })}
            />
        );
    }

    return (
        <GroupedList
            items={[
                ...workers.filter(({ isActive }) => isActive),
                ...workers.filter(({ isActive }) => !isActive),
            ]}
            getSectionTitle={({ isActive }) => (isActive ? null : t('common.inactive'))}
            renderRow={renderWorker}
            header={workers.length > 0 ? <MetricsPanel metrics={metrics} /> : null}
            emptyView={emptyView}
        />
    );
}
