// The cash book's filter, as the chips hold it and as the services take it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../context/RuntimeContext';
import { MAX_DATE } from '../../domain/constants';
import { ALL_DATES } from '../../domain/dates';
import { getPresetPeriod } from '../../domain/periodPresets';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { hasChanges } from '../../utils/collections';
import { searchCategories } from './categories';

const NO_RECORD_FILTER = { type: null, siteId: null, workerId: null, searchText: '' };

/** The default period is all dates for a site or a worker, and otherwise the current month. */
export function useCashBookFilter({ siteId = null, workerId = null, period } = {}) {
    const { t } = useTranslation();
    const currentMonth = getPresetPeriod('thisMonth', useToday());
    const [state, setState] = useState({
        ...NO_RECORD_FILTER,
        siteId,
        workerId,
        period: period ?? (siteId || workerId ? ALL_DATES : null),
    });
    const values = { ...state, period: state.period ?? currentMonth };
    const searchText = useDebouncedValue(values.searchText).trim();
    const isCurrentMonth = !hasChanges(values.period, currentMonth);
    const changeValues = (changes) => setState((current) => ({ ...current, ...changes }));
    return {
        values,
        changeValues,
        clearRecordFilter: () => changeValues(NO_RECORD_FILTER),
        hasRecordFilter: hasChanges({ ...values, searchText }, NO_RECORD_FILTER),
        serviceFilter: {
            ...values,
            // The current month also lists what is scheduled for later months.
            period: isCurrentMonth ? { from: currentMonth.from, to: MAX_DATE } : values.period,
            searchText,
            searchCategories: searchText ? searchCategories(t, searchText) : [],
        },
    };
}
