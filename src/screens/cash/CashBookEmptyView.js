// Says why the cash book lists nothing: a new ledger, a filter or an empty period.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyView, LinkButton, NoMatchesView, QueryView } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { MIN_DATE, OPENING_CASH_CATEGORY } from '../../domain/constants';
import { ALL_DATES } from '../../domain/dates';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';

export function CashBookEmptyView({ filter }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useAsyncQuery(useServices().cash.listCashTransactions, [
        { period: ALL_DATES },
        { limit: 1 },
    ]);
    const allDatesAction = {
        label: t('cash.book.showAllDates'),
        onPress: () => filter.changeValues({ period: ALL_DATES }),
    };

    function renderView(cashTransactions) {
        if (cashTransactions.length === 0) {
            return (
                <EmptyView
                    icon="book-open"
                    title={t('cash.book.firstUse.title')}
                    message={t('cash.book.firstUse.message')}
                    action={{
                        label: t('cash.menu.openingCash.title'),
                        onPress: () =>
                            navigation.navigate('CashTransactionForm', {
                                type: 'income',
                                category: OPENING_CASH_CATEGORY,
                            }),
                    }}
                />
            );
        }
        if (filter.hasRecordFilter) {
            return (
                <>
                    <NoMatchesView onClear={filter.clearRecordFilter} />
                    {filter.values.period.from === MIN_DATE ? null : (
                        <LinkButton {...allDatesAction} />
                    )}
                </>
            );
        }
        return (
            <EmptyView icon="calendar" title={t('cash.book.emptyPeriod')} action={allDatesAction} />
        );
    }

    return <QueryView query={query}>{renderView}</QueryView>;
}
