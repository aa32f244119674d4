// Income against expense by month, as lines, with or without labour.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { SegmentedChoice } from '../../components/ds';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';
import { ChartFrame } from './ChartFrame';
import { CHART_THEME, SERIES_COLORS, useAxisFormatter, useChartWidth } from './chartStyle';

const CHART_HEIGHT = 200;
const MONTHS_PER_YEAR = 12;
const AMOUNT_DOMAIN = { includeZero: true, nice: true };
// With only zeros, the library would label its axis in fractions of a minor unit.
const EMPTY_DOMAIN = [0, 100_000];
const DASH_PATTERN = [6, 4];

export function MonthlyChart({ months, outgoingField, includesLabour, onIncludesLabourChange }) {
    const { t } = useTranslation();
    const { formatDatePattern } = useFormatters();
    const width = useChartWidth();
    const formatAxisLabel = useAxisFormatter();
    const isWithinYear = months.length <= MONTHS_PER_YEAR;
    const outgoingName = includesLabour ? 'cost' : 'expenses';
    const series = [
        {
            yKey: 'incomeMinorUnits',
            label: t('analytics.income'),
            color: SERIES_COLORS.income,
            dot: isWithinYear && { shape: 'circle', fill: 'series', radius: 4 },
        },
        {
            yKey: outgoingField,
            label: t(`analytics.${outgoingName}`),
            color: SERIES_COLORS[outgoingName],
            strokeDasharray: DASH_PATTERN,
            dot: isWithinYear && { shape: 'square', fill: 'series', radius: 3 },
        },
    ];
    const hasAmounts = months.some((month) => series.some(({ yKey }) => month[yKey] !== 0));
    return (
        <ChartFrame series={series} note={t(`analytics.monthly.note.${outgoingName}`)}>
            <View style={styles.choice}>
                <SegmentedChoice
                    isGrid
                    label={t('analytics.monthly.title')}
                    options={[
                        { value: true, label: t('analytics.monthly.withWages') },
                        { value: false, label: t('analytics.monthly.withoutWages') },
                    ]}
                    value={includesLabour}
                    onChange={onIncludesLabourChange}
                />
            </View>
            <LineChart
                accessibilityLabel={t('analytics.monthly.description')}
                data={months}
                xKey="month"
                series={series}
                width={width}
                height={CHART_HEIGHT}
                theme={CHART_THEME}
                yDomain={hasAmounts ? AMOUNT_DOMAIN : EMPTY_DOMAIN}
                labelStrategy="skip"
                labelMinGap={SPACING.xl}
                legend={false}

                showHorizontalGridLines
                formatXLabel={(month) =>
                    formatDatePattern(`${month}-01`, isWithinYear ? 'LLL' : 'LLL yyyy')
                }
                formatYLabel={formatAxisLabel}
            />
        </ChartFrame>
    );
}

const styles = StyleSheet.create({
    choice: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
