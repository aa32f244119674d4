// A worker's settlements, newest first.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
    EmptyView,
    GroupedList,
    ListRow,
    QueryView,
    ScreenLayout,
    StatusBadge,
} from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { getSettlementPeriod } from '../../domain/settlement';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { getSettlementStatus } from './earningsLabels';
import { SettlementSheet } from './SettlementSheet';

export function SettlementsScreen({ navigation, route }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const services = useServices();
    const { workerId } = route.params;
    const [selectedId, setSelectedId] = useState(null);
    const query = useAsyncQuery(
        async () => ({
            worker: await services.workers.getWorker(workerId),
            settlements: await services.settlements.listSettlements(workerId),
        }),
        [workerId],
    );
    const selectedSettlement = query.data?.settlements.find(({ id }) => id === selectedId);

    function showEarnings(period) {
        setSelectedId(null);
        navigation.popTo('Earnings', { workerId, period });
    }

    function renderSettlement(settlement) {
        return (
            <ListRow
                hasChevron
                title={formatters.formatPeriod(getSettlementPeriod(settlement))}
                subtitle={<StatusBadge {...getSettlementStatus(t, formatters, settlement)} />}
                value={formatters.formatMoney(settlement.currentFigures.grossMinorUnits)}
                valueCaption={t('earnings.settlements.gross')}
                onPress={() => setSelectedId(settlement.id)}
            />
        );
    }

    const emptyView = (
        <EmptyView
            icon="check-square"
            title={t('earnings.settlements.empty.title')}
            message={t('earnings.settlements.empty.message')}
            action={{ label: t('earnings.showEarnings'), onPress: () => showEarnings() }}
        />
    );
    return (
        <ScreenLayout title={t('earnings.settlements.title')} isScrollable={false}>
            <QueryView query={query}>
                {({ worker, settlements }) => (
                    <GroupedList
                        items={settlements}
                        getSectionTitle={() => worker.name}
                        renderRow={renderSettlement}
                        emptyView={emptyView}
                    />
                )}
            </QueryView>
            {selectedSettlement ? (
                <SettlementSheet
                    worker={query.data.worker}
                    settlement={selectedSettlement}
                    onShowEarnings={showEarnings}
                    onDismiss={() => setSelectedId(null)}
                />
            ) : null}
        </ScreenLayout>
    );
}
