// The cash book: totals, scheduled transactions, then each day's with the running balance.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CashTransactionRow } from '../../components/CashTransactionRow';
import {
    ActionButton,
    GroupedList,
    QueryView,
    ScreenLayout,
    SwipeToDeleteRow,
} from '../../components/ds';
import { useServices, useToday } from '../../context/RuntimeContext';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useDayTitle } from '../../hooks/useDayTitle';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { CashBookEmptyView } from './CashBookEmptyView';
import { CashBookMenu } from './CashBookMenu';
import { CashBookSummary } from './CashBookSummary';
import { CashBookToolbar } from './CashBookToolbar';
import { useCashBookFilter } from './useCashBookFilter';
import { useCashTransactionDeletion } from './useCashTransactionDeletion';

const QUERY_OPTIONS = { keepsPreviousData: true };

export function CashBookScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { listCashTransactions, loadCashBookSummary } = useServices().cash;
    const today = useToday();
    const getDayTitle = useDayTitle();
    const filter = useCashBookFilter(route.params);
    const deletion = useCashTransactionDeletion();
    const [isSearchOpen, setIsSearchOpen] = useState(false);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const rowsQuery = usePagedQuery(listCashTransactions, filter.serviceFilter, QUERY_OPTIONS);
    const summaryQuery = useAsyncQuery(loadCashBookSummary, [filter.serviceFilter], QUERY_OPTIONS);
    const query = {
        data: rowsQuery.data,
        error: rowsQuery.error ?? summaryQuery.error,
        reload: () => Promise.all([rowsQuery.reload(), summaryQuery.reload()]),
    };

    function toggleSearch() {
        setIsSearchOpen(!isSearchOpen);
        filter.changeValues({ searchText: '' });
    }

    function openNewTransaction() {
        const { type, siteId, workerId } = filter.values;
        navigation.navigate('CashTransactionForm', {
            type: type ?? (workerId ? 'advance' : null),
            siteId,
            workerId,
        });
    }

    return (
        <ScreenLayout
            isScrollable={false}
            title={t('cash.book.title')}
            actions={[
                {
                    icon: isSearchOpen ? 'x' : 'search',
                    label: t(isSearchOpen ? 'cash.book.closeSearch' : 'common.search'),
                    onPress: toggleSearch,
                },
                {
                    icon: 'more-vertical',
                    label: t('cash.book.more'),
                    onPress: () => setIsMenuOpen(true),
                },
            ]}
            toolbar={<CashBookToolbar filter={filter} isSearchOpen={isSearchOpen} />}
            footer={
                <ActionButton icon="plus" label={t('cash.book.add')} onPress={openNewTransaction} />
            }
        >
            <GroupedList
                // A new filter starts at the top of the list.
                key={JSON.stringify(filter.serviceFilter)}
                items={query.error ? [] : (query.data ?? [])}
                getSectionTitle={({ date }) =>
                    date > today ? t('cash.book.scheduled') : getDayTitle(date)
                }
                renderRow={(cashTransaction) => (
                    <SwipeToDeleteRow onDelete={() => deletion.run(cashTransaction)}>
                        {(isSwiping) => (
                            <CashTransactionRow
                                isInCashBook
                                isDisabled={isSwiping}
                                cashTransaction={cashTransaction}
                                onPress={() =>
                                    navigation.navigate('CashTransactionForm', {
                                        cashTransactionId: cashTransaction.id,
                                    })
                                }
                            />
                        )}
                    </SwipeToDeleteRow>
                )}
                header={<CashBookSummary summary={summaryQuery.data} filter={filter} />}
                emptyView={
                    <QueryView query={query}>
                        {() => <CashBookEmptyView filter={filter} />}
                    </QueryView>
                }
                keyboardDismissMode="on-drag"
                onEndReached={rowsQuery.loadMore}
            />
            {isMenuOpen ? (
                <CashBookMenu filterValues={filter.values} onDismiss={() => setIsMenuOpen(false)} />
            ) : null}
        </ScreenLayout>
    );
}
