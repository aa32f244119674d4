// Charts of cost, income and labour for a period, and the overall position.
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
    DelayedSpinner,
    FilterBar,
    PeriodChip,
    QueryView,
    ScreenLayout,
} from '../../components/ds';
import { useServices, useToday } from '../../context/RuntimeContext';
import { getPresetPeriod } from '../../domain/periodPresets';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';

const PRESETS = ['thisMonth', 'lastMonth', 'lastSixMonths', 'thisYear', 'lastYear', 'allDates'];

// The chart library is evaluated when this screen opens, and not at launch.
const AnalyticsList = lazy(async () => ({
    default: (await import('./AnalyticsList')).AnalyticsList,
}));

export function AnalyticsScreen({ navigation }) {
    const { t } = useTranslation();
    const today = useToday();
    const [period, setPeriod] = useState(() => getPresetPeriod('lastSixMonths', today));
    const [includesLabour, setIncludesLabour] = useState(true);
    const query = useAsyncQuery(useServices().analytics.loadAnalytics, [{ period }]);
    const exportAction = {
        icon: 'share',
        label: t('analytics.export'),
        onPress: () => navigation.navigate('Reports', { type: 'siteCost', period }),
    };
    return (
        <ScreenLayout
            title={t('analytics.title')}
            isScrollable={false}
            actions={[exportAction]}
            toolbar={
                <FilterBar>
                    <PeriodChip period={period} presets={PRESETS} onChange={setPeriod} />
                </FilterBar>
            }
        >
            <QueryView query={query}>
                {(analytics) => (
                    <Suspense fallback={<DelayedSpinner />}>
                        <AnalyticsList
                            analytics={analytics}
                            includesLabour={includesLabour}
                            onIncludesLabourChange={setIncludesLabour}
                        />
                    </Suspense>
                )}
            </QueryView>
        </ScreenLayout>
    );
}
