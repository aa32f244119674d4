// A sheet that picks one option. A long list is searchable and virtualized.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { matchesSearch } from '../../domain/search';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { COLOR_TOKENS, SPACING } from '../../theme/tokens';
import { BottomSheet } from './BottomSheet';
import { EmptyView } from './EmptyView';
import { FeatherIcon } from './FeatherIcon';
import { InitialsBadge } from './InitialsBadge';
import { ListRow } from './ListRow';
import { NoMatchesView } from './NoMatchesView';
import { SearchBox } from './SearchBox';
import { VirtualList } from './VirtualList';

const MAX_UNSEARCHABLE_OPTION_COUNT = 7;

/** Each option is `{ value, label, detail, icon, hasInitials }`. `onDismiss` precedes `onSelect`. */
export function OptionSheet({ title, options, value, footer, onSelect, onDismiss }) {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState('');
    const query = useDebouncedValue(searchText);

    function renderOption(option) {
        const isSelected = option.value === value;
        return (
            <ListRow
                role="radio"
                aria-checked={isSelected}
                title={option.label}
                subtitle={option.detail}
                icon={option.icon}
                leading={option.hasInitials ? <InitialsBadge name={option.label} /> : null}
                trailing={
                    isSelected ? <FeatherIcon name="check" color={COLOR_TOKENS.accent} /> : null
                }
                onPress={() => {
                    onDismiss();
                    onSelect(option.value);
                }}
            />
        );
    }

    if (options.length <= MAX_UNSEARCHABLE_OPTION_COUNT) {
        return (
            <BottomSheet isFlush title={title} footer={footer} onDismiss={onDismiss}>
                {options.map((option) => (
                    <View key={String(option.value)}>{renderOption(option)}</View>
                ))}
                {options.length === 0 ? <EmptyView title={t('common.nothingToChoose')} /> : null}
            </BottomSheet>
        );
    }
    return (
        <BottomSheet isTall title={title} footer={footer} onDismiss={onDismiss}>
            <View style={styles.search}>
                <SearchBox value={searchText} onChangeText={setSearchText} />
            </View>
            <VirtualList
                data={
                    query ? options.filter((option) => matchesSearch(option.label, query)) : options
                }
                keyExtractor={(option) => String(option.value)}
                renderItem={({ item }) => renderOption(item)}
                ListEmptyComponent={<NoMatchesView onClear={() => setSearchText('')} />}
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    search: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
});
