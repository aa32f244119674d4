// Asks whose earnings to show. Inactive workers come last, since they may still be owed.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
    EmptyView,
    GroupedList,
    InitialsBadge,
    ListRow,
    NoMatchesView,
    QueryView,
    ScreenLayout,
    SearchBox,
} from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { matchesSearch } from '../../domain/search';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { joinDetails } from '../../i18n/labels';

export function WorkerChooser({ onChoose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useAsyncQuery(useServices().workers.searchWorkers);
    const [searchText, setSearchText] = useState('');
    const debouncedText = useDebouncedValue(searchText);

    function renderWorker(worker) {
        return (
            <ListRow
                hasChevron
                label={worker.name}
                leading={<InitialsBadge name={worker.name} />}
                title={worker.name}
                subtitle={joinDetails(t(`terms.workerType.${worker.type}`), worker.siteNames)}
                onPress={() => onChoose(worker)}
            />
        );
    }

    function renderList(workers) {
        if (workers.length === 0) {
            return (
                <EmptyView
                    icon="users"
                    title={t('earnings.noWorkers.title')}
                    message={t('earnings.noWorkers.message')}
                    action={{
                        label: t('home.firstWorker.title'),
                        onPress: () => navigation.navigate('WorkerForm'),
                    }}
                />
            );
        }
        const matches = workers.filter(({ name }) => matchesSearch(name, debouncedText));
        return (
            <GroupedList
                items={matches.sort((first, second) => second.isActive - first.isActive)}
                getSectionTitle={({ isActive }) =>
                    t(isActive ? 'earnings.chooseWorker' : 'common.inactive')
                }
                renderRow={renderWorker}
                header={<SearchBox value={searchText} onChangeText={setSearchText} />}
                emptyView={<NoMatchesView onClear={() => setSearchText('')} />}
            />
        );
    }

    return (
        <ScreenLayout title={t('earnings.title')} isScrollable={false}>
            <QueryView query={query}>{renderList}</QueryView>
        </ScreenLayout>
    );
}
