// The search box and the virtualized rows of a long OptionSheet.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { matchesSearch } from '../../domain/search';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { SPACING } from '../../theme/tokens';
import { NoMatchesView } from './NoMatchesView';
import { SearchBox } from './SearchBox';
import { VirtualList } from './VirtualList';

export function SearchableOptionList({ options, renderOption }) {
    const [searchText, setSearchText] = useState('');
    const query = useDebouncedValue(searchText);
    return (
        <>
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
        </>
    );
}

const styles = StyleSheet.create({
    search: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
});
