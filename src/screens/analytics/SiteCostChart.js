// Each site's cost as a horizontal bar of labour and expenses, which leaves room for its name.
import { useTranslation } from 'react-i18next';
import { BarChart } from 'react-native-chart-kit/v2';

import { ChartFrame } from './ChartFrame';
import { CHART_THEME, SERIES_COLORS, useAxisFormatter, useChartWidth } from './chartStyle';

const MAX_BAR_COUNT = 20;
const MAX_LABEL_LENGTH = 15;
const BAR_PITCH = 30;
const AXIS_HEIGHT = 56;
// The library centres a label on its tick, so a tick at the right edge would be cut off.
const DOMAIN_HEADROOM = 1.12;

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
    const maxMinorUnits = Math.max(
        ...bars.map((bar) => Math.max(0, bar.labourMinorUnits) + bar.expensesMinorUnits),
    );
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
                yDomain={{ includeZero: true, max: maxMinorUnits * DOMAIN_HEADROOM }}
                yTickCount={2}
                formatYLabel={(tick) => (tick > maxMinorUnits ? '' : formatAxisLabel(tick))}
            />
        </ChartFrame>
    );
}
