// The search box and the rows of CategorySheet.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FeatherIcon, ListRow, QueryView, SearchBox } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { collapseWhitespace, normalizeSearchText } from '../../domain/search';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { getCategoryLabel } from '../../i18n/labels';
import { COLOR_TOKENS, SPACING } from '../../theme/tokens';
import { listBuiltInCategories, searchCategories } from './categories';

const MAX_RECENT_CATEGORY_COUNT = 12;

export function CategoryList({ type, value, onSelect }) {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState('');
    const query = useAsyncQuery(useServices().cash.listRecentCategories, [type]);
    const typedText = collapseWhitespace(searchText);
    const builtInMatches = searchCategories(t, typedText, listBuiltInCategories(type));
    const recentMatches = searchCategories(t, typedText, query.data ?? []);
    const listedRecentMatches = recentMatches.slice(0, MAX_RECENT_CATEGORY_COUNT);
    // `malzeme` selects `@materials`, so that one category is not stored under two spellings.
    const exactMatch = [...builtInMatches, ...recentMatches].find(
        (category) =>
            normalizeSearchText(getCategoryLabel(t, category)) === normalizeSearchText(typedText),
    );
    const categories = new Set([exactMatch, ...listedRecentMatches, ...builtInMatches]);

    function renderCategory(category) {
        const isSelected = category === value;
        return (
            <ListRow
                key={category}
                role="radio"
                aria-checked={isSelected}
                icon={recentMatches.includes(category) ? 'clock' : 'tag'}
                title={getCategoryLabel(t, category)}
                trailing={
                    isSelected ? <FeatherIcon name="check" color={COLOR_TOKENS.accent} /> : null
                }
                onPress={() => onSelect(category)}
            />
        );
    }

    return (
        <>
            <View style={styles.search}>
                <SearchBox
                    label={t('cash.category.search')}
                    autoCapitalize="sentences"
                    returnKeyType="done"
                    value={searchText}
                    onChangeText={setSearchText}
                    onSubmitEditing={() => typedText && onSelect(exactMatch ?? typedText)}
                />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
                <QueryView query={query}>
                    {() => [...categories].filter(Boolean).map(renderCategory)}
                </QueryView>
                {typedText && !exactMatch ? (
                    <ListRow
                        icon="plus"
                        tone="accent"
                        title={t('cash.category.useTyped', { text: typedText })}
                        onPress={() => onSelect(typedText)}
                    />
                ) : null}
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    search: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
});
