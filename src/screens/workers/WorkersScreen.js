// The workers with their balances, searchable and filtered by site and status.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
    ActionButton,
    ButtonRow,
    EmptyView,
    FilterBar,
    NoMatchesView,
    OptionChip,
    QueryView,
    ScreenLayout,
    SearchBox,
} from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSiteOptions } from '../../hooks/useOptions';
import { SPACING } from '../../theme/tokens';
import { WorkerList } from './WorkerList';

export function WorkersScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { listWorkerBalances } = useServices().workers;
    const [typedText, setTypedText] = useState('');
    const [siteId, setSiteId] = useState(route.params?.siteId ?? null);
    const [isActive, setIsActive] = useState(null);
    const searchText = useDebouncedValue(typedText).trim();
    const siteOptions = useSiteOptions({ selectedId: siteId });
    // The result carries `isFiltered`, because it stays on screen while the next filter loads.
    const query = useAsyncQuery(
        async (filter) => ({
            workers: await listWorkerBalances(filter),
            isFiltered: searchText !== '' || siteId !== null || isActive !== null,
        }),
        [{ searchText, siteId, isActive }],
        { keepsPreviousData: true },
    );
    const isFirstUse = query.data?.workers.length === 0 && !query.data.isFiltered;

    function clearFilters() {
        setTypedText('');
        setSiteId(null);
        setIsActive(null);
    }

    const toolbar = (
        <>
            <View style={styles.search}>
                <SearchBox
                    label={t('workers.list.search')}
                    value={typedText}
                    onChangeText={setTypedText}
                />
            </View>
            <FilterBar>
                <OptionChip
                    label={t('common.site')}
                    allLabel={t('common.allSites')}
                    options={siteOptions}
                    value={siteId}
                    onChange={setSiteId}
                />
                <OptionChip
                    label={t('workers.list.status')}
                    allLabel={t('workers.list.anyStatus')}
                    emptyText={t('workers.list.status')}
                    options={[
                        { value: true, label: t('workers.list.active') },
                        { value: false, label: t('common.inactive') },
                    ]}
                    value={isActive}
                    onChange={setIsActive}
                />
            </FilterBar>
        </>
    );
    const footer = (
        <ButtonRow>
            <ActionButton
                variant="secondary"
                label={t('workers.import.title')}
                onPress={() => navigation.navigate('WorkerImport', { defaultSiteId: siteId })}
            />
            <ActionButton
                icon="plus"
                label={t('workers.list.add')}
                onPress={() => navigation.navigate('WorkerForm', { defaultSiteId: siteId })}
            />
        </ButtonRow>
    );
    const emptyView = isFirstUse ? (
        <EmptyView
            icon="users"
            title={t('workers.list.emptyTitle')}
            message={t('workers.list.emptyMessage')}
        />
    ) : (
        <NoMatchesView onClear={clearFilters} />
    );
    return (
        <ScreenLayout
            title={t('workers.list.title')}
            toolbar={isFirstUse ? null : toolbar}
            footer={footer}
            isScrollable={false}
        >
            <QueryView query={query}>
                {({ workers }) => <WorkerList workers={workers} emptyView={emptyView} />}
            </QueryView>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
