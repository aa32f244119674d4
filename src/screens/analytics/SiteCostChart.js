// Each site's cost as a horizontal bar of labour and expenses, which leaves room for its name.
import { useTranslation } from 'react-i18next';
import { BarChart } from 'react-native-chart-kit/v2';

import { ChartFrame } from './ChartFrame';
import { CHART_THEME, SERIES_COLORS, useAxisFormatter, useChartWidth } from './chartStyle';

const MAX_BAR_COUNT = 20;
const MAX_LABEL_LENGTH = 15;
const BAR_PITCH = 30;
const AXIS_HEIGHT = 56;

function shortenLabel(label) {
    const characters = [...label];
    return characters.length > MAX_LABEL_LENGTH
        ? `${characters
              .slice(0, MAX_LABEL_LENGTH - 1)
              .join('')
              .trimEnd()}…`
        : label;
}

/** `rows` come from listCostRows. */
export function SiteCostChart({ rows }) {
    const { t } = useTranslation();
    const width = useChartWidth();
    const formatAxisLabel = useAxisFormatter();
    const bars = rows
        .slice(0, MAX_BAR_COUNT)
        .map(({ site, title }) => ({ ...site, label: shortenLabel(title) }));
    const series = ['labour', 'expenses'].map((name) => ({
        yKey: `${name}MinorUnits`,
        label: t(`analytics.${name}`),
        color: SERIES_COLORS[name],
    }));
    const noteKey = rows.length > bars.length ? 'limitedNote' : 'note';
    return (
        <ChartFrame
            series={series}
            note={t(`analytics.siteCost.${noteKey}`, { limit: bars.length })}
        >
            <BarChart
                accessibilityLabel={t('analytics.siteCost.description')}
                data={bars}
                xKey="label"
                series={series}
                orientation="horizontal"
                mode="stacked"
                width={width}
                height={AXIS_HEIGHT + BAR_PITCH * bars.length}
                theme={CHART_THEME}
                barRadius={2}
                labelStrategy="show"
                legend={false}
                yTickCount={3}
                formatYLabel={formatAxisLabel}
            />
        </ChartFrame>
    );
}
