// The cash book's search box and its period, type, site and worker chips.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterBar, OptionChip, PeriodChip, SearchBox } from '../../components/ds';
import { CASH_TRANSACTION_TYPES } from '../../domain/constants';
import { useSiteOptions, useWorkerOptions } from '../../hooks/useOptions';
import { createOptions } from '../../i18n/labels';
import { SPACING } from '../../theme/tokens';

const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'thisWeek', 'lastWeek', 'thisYear', 'allDates'];

export function CashBookToolbar({ filter, isSearchOpen }) {
    const { t } = useTranslation();
    const { values, changeValues } = filter;
    const chips = [
        {
            field: 'type',
            label: t('cash.type'),
            allLabel: t('cash.book.allTypes'),
            options: createOptions(t, 'terms.cashType', CASH_TRANSACTION_TYPES),
        },
        {
            field: 'siteId',
            label: t('common.site'),
            allLabel: t('common.allSites'),
            options: useSiteOptions({ includesClosed: true }),
        },
        {
            field: 'workerId',
            label: t('common.worker'),
            allLabel: t('common.allWorkers'),
            options: useWorkerOptions(),
        },
    ];
    return (
        <>
            {isSearchOpen ? (
                <View style={styles.search}>
                    <SearchBox
                        autoFocus
                        label={t('cash.book.search')}
                        value={values.searchText}
                        onChangeText={(searchText) => changeValues({ searchText })}
                    />
                </View>
            ) : null}
            <FilterBar>
                <PeriodChip
                    period={values.period}
                    presets={PERIOD_PRESETS}
                    onChange={(period) => changeValues({ period })}
                />
                {chips.map(({ field, ...chip }) => (
                    <OptionChip
                        key={field}
                        emptyText={chip.label}
                        value={values[field]}
                        onChange={(value) => changeValues({ [field]: value })}
                        {...chip}
                    />
                ))}
            </FilterBar>
        </>
    );
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
