// A worker's statement line by line, with the records behind it and the ways to correct it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CashTransactionRow } from '../../components/CashTransactionRow';
import { GroupedList, InlineAlert, ListRow, ListSection } from '../../components/ds';
import { getSettlementPeriod } from '../../domain/settlement';
import { useFormatters } from '../../hooks/useFormatters';
import { AmountRow } from './AmountRow';
import { EarningsSummary } from './EarningsSummary';
import { SettlementActionRow } from './SettlementActionRow';
import { SettlementChangeAlert } from './SettlementChangeAlert';
import { listStatementLines } from './statementLines';

export function EarningsList({ earnings, onShowPeriod }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatters = useFormatters();
    const { worker, period, settlement, overlappingSettlements, cashTransactions } = earnings;
    const workerId = worker.id;
    const items = [
        ...listStatementLines(t, formatters, earnings),
        ...cashTransactions.map((cashTransaction) => ({
            id: cashTransaction.id,
            sectionTitle: t('earnings.cashSection'),
            cashTransaction,
        })),
    ];
    const links = [
        {
            icon: 'plus',
            title: t('earnings.addAdjustment'),
            subtitle: t('earnings.addAdjustmentDetail'),
            route: ['AdjustmentForm', { workerId, date: period.to }],
        },
        {
            icon: 'refresh-cw',
            title: t('earnings.recalculation.title'),
            route: ['Recalculation', { workerId, period }],
        },
        {
            icon: 'list',
            title: t('earnings.settlements.title'),
            route: ['Settlements', { workerId }],
        },
    ];

    function renderRow({ id, sectionTitle, cashTransaction, adjustmentId, ...line }) {
        if (cashTransaction) {
            return (
                <CashTransactionRow
                    cashTransaction={cashTransaction}
                    onPress={() =>
                        navigation.navigate('CashTransactionForm', { cashTransactionId: id })
                    }
                />
            );
        }
        const openAdjustment = () =>
            navigation.navigate('AdjustmentForm', { workerId, adjustmentId });
        return (
            <AmountRow
                {...line}
                valueTone={id === 'payable' ? 'accent' : undefined}
                onPress={adjustmentId ? openAdjustment : null}
            />
        );
    }

    function renderOverlapAlert() {
        const settledPeriod = getSettlementPeriod(overlappingSettlements.at(-1));
        const values = {
            count: overlappingSettlements.length,
            period: formatters.formatPeriod(settledPeriod),
        };
        return (
            <InlineAlert
                tone="info"
                title={t('earnings.overlap.title', values)}
                message={t('earnings.overlap.message', values)}
                action={{
                    label: t('earnings.overlap.show', values),
                    onPress: () => onShowPeriod(settledPeriod),
                }}
            />
        );
    }

    return (
        <GroupedList
            items={items}
            getSectionTitle={(item) => item.sectionTitle}
            renderRow={renderRow}
            header={
                <>
                    <EarningsSummary earnings={earnings} />
                    {overlappingSettlements.length > 0 ? renderOverlapAlert() : null}
                    {settlement?.isChanged ? (
                        <SettlementChangeAlert settlement={settlement} />
                    ) : null}
                </>
            }
            footer={
                <ListSection>
                    {links.map(({ route, ...row }) => (
                        <ListRow
                            key={row.icon}
                            hasChevron
                            label={row.title}
                            onPress={() => navigation.navigate(...route)}
                            {...row}
                        />
                    ))}
                    {settlement ? (
                        <SettlementActionRow worker={worker} settlement={settlement} />
                    ) : null}
                </ListSection>
            }
        />
    );
}
