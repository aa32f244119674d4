// A worker's latest advances and payments, and the way to send a statement.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CashTransactionRow } from '../../components/CashTransactionRow';
import { LinkButton, ListRow, ListSection } from '../../components/ds';
import { ALL_DATES } from '../../domain/dates';
import { StatementSheet } from '../reports/StatementSheet';

export function TransactionsSection({
    profile: { worker, recentCashTransactions },
    statementPeriod,
}) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isStatementOpen, setIsStatementOpen] = useState(false);
    return (
        <>
            <ListSection
                title={t('workers.profile.transactions')}
                action={{
                    label: t('workers.profile.sendStatement'),
                    onPress: () => setIsStatementOpen(true),
                }}
            >
                {recentCashTransactions.map((cashTransaction) => (
                    <CashTransactionRow
                        key={cashTransaction.id}
                        cashTransaction={cashTransaction}
                        onPress={() =>
                            navigation.navigate('CashTransactionForm', {
                                cashTransactionId: cashTransaction.id,
                            })
                        }
                    />
                ))}
                {recentCashTransactions.length > 0 ? (
                    <LinkButton
                        label={t('workers.profile.allTransactions')}
                        onPress={() =>
                            navigation.navigate('CashBook', {
                                workerId: worker.id,
                                period: ALL_DATES,
                            })
                        }
                    />
                ) : (
                    <ListRow tone="neutral" title={t('workers.profile.noTransactions')} />
                )}
            </ListSection>
            {isStatementOpen ? (
                <StatementSheet
                    workerId={worker.id}
                    period={statementPeriod}
                    onDismiss={() => setIsStatementOpen(false)}
                />
            ) : null}
        </>
    );
}
