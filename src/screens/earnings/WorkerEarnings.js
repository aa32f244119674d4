// The frame of one worker's earnings: the filters, the main action and the sheets.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
    ActionButton,
    FilterBar,
    OptionChip,
    PeriodChip,
    QueryView,
    ScreenLayout,
} from '../../components/ds';
import { useServices, useToday } from '../../context/RuntimeContext';
import { truncatePeriod } from '../../domain/dates';
import { getPresetPeriod } from '../../domain/periodPresets';
import { findUnsettledPeriods } from '../../domain/settlement';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkerOptions } from '../../hooks/useOptions';
import { StatementSheet } from '../reports/StatementSheet';
import { EarningsList } from './EarningsList';
import { FuturePeriodView } from './FuturePeriodView';
import { SettlementFormSheet } from './SettlementFormSheet';

export function WorkerEarnings({ workerId, chosenPeriod }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatPeriod } = useFormatters();
    const today = useToday();
    const workerOptions = useWorkerOptions();
    const [openSheet, setOpenSheet] = useState(null);
    const fullPeriod = chosenPeriod ?? getPresetPeriod('thisMonth', today);
    const isFuture = fullPeriod.from > today;
    const period = isFuture ? fullPeriod : truncatePeriod(fullPeriod, today);
    const query = useAsyncQuery(useServices().settlements.loadEarnings, [workerId, period], {
        isEnabled: !isFuture,
    });
    const earnings = query.data;

    const showPeriod = (newPeriod) => navigation.setParams({ period: newPeriod });
    const closeSheet = () => setOpenSheet(null);
    const statementAction = {
        label: t('earnings.sendStatement'),
        onPress: () => setOpenSheet('statement'),
    };

    function getMainAction() {
        const { settlement, overlappingSettlements, payableMinorUnits, laterSettledMinorUnits } =
            earnings;
        if (overlappingSettlements.length > 0) {
            const [unsettledPeriod] = findUnsettledPeriods(period, overlappingSettlements);
            return unsettledPeriod
                ? {
                      label: t('earnings.showUnsettled', { period: formatPeriod(unsettledPeriod) }),
                      onPress: () => showPeriod(unsettledPeriod),
                  }
                : statementAction;
        }
        // An amount left from a later settlement is paid there, so that it counts for that period.
        const hasOwnPayable = payableMinorUnits > 0 && laterSettledMinorUnits === 0;
        return settlement?.status === 'paid' && !hasOwnPayable
            ? statementAction
            : { label: t('earnings.settlement.record'), onPress: () => setOpenSheet('settlement') };
    }

    return (
        <ScreenLayout
            title={t('earnings.title')}
            isScrollable={false}
            actions={earnings ? [{ icon: 'share', ...statementAction }] : []}
            toolbar={
                <FilterBar>
                    <PeriodChip period={period} onChange={showPeriod} />
                    <OptionChip
                        label={t('common.worker')}
                        options={workerOptions}
                        value={workerId}
                        onChange={(id) => navigation.setParams({ workerId: id })}
                    />
                </FilterBar>
            }
            footer={earnings ? <ActionButton {...getMainAction()} /> : null}
        >
            {isFuture ? (
                <FuturePeriodView />
            ) : (
                <QueryView query={query}>
                    {() => <EarningsList earnings={earnings} onShowPeriod={showPeriod} />}
                </QueryView>
            )}
            {openSheet === 'settlement' && earnings ? (
                <SettlementFormSheet earnings={earnings} onDismiss={closeSheet} />
            ) : null}
            {openSheet === 'statement' ? (
                <StatementSheet workerId={workerId} period={period} onDismiss={closeSheet} />
            ) : null}
        </ScreenLayout>
    );
}
