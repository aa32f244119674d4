// The built-in categories, which are stored as keys and matched by their translated labels.
import { CASH_CATEGORIES, OPENING_CASH_CATEGORY } from '../../domain/constants';
import { matchesSearch } from '../../domain/search';
import { getCategoryLabel } from '../../i18n/labels';

const BUILT_IN_CATEGORIES = {
    income: [...CASH_CATEGORIES.income, OPENING_CASH_CATEGORY],
    expense: CASH_CATEGORIES.expense,
};

export function listBuiltInCategories(type) {
    return BUILT_IN_CATEGORIES[type] ?? [];
}

/** Returns the `categories` whose label matches `searchText`; by default, of the built-in ones. */
export function searchCategories(
    t,
    searchText,
    categories = Object.values(BUILT_IN_CATEGORIES).flat(),
) {
    return categories.filter((category) =>
        matchesSearch(getCategoryLabel(t, category), searchText),
    );
}
