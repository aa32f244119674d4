// Labour's share of the cost, as a pie.
import { useTranslation } from 'react-i18next';
import { PieChart } from 'react-native-chart-kit/v2';

import { AppText } from '../../components/ds';
import { calculateLabourPercent } from './analyticsRows';
import { ChartFrame } from './ChartFrame';
import { CHART_THEME, SERIES_COLORS, useChartWidth } from './chartStyle';

const CHART_HEIGHT = 184;

export function LabourShareChart({ totals }) {
    const { t } = useTranslation();
    const width = useChartWidth();
    const percent = calculateLabourPercent(totals);
    if (percent === null) {
        return <ChartFrame series={[]} note={t('analytics.labourShare.negativeNote')} />;
    }
    const share = t('analytics.percent', { value: percent });
    const slices = ['labour', 'expenses'].map((name) => ({
        label: t(`analytics.${name}`),
        color: SERIES_COLORS[name],
        minorUnits: totals[`${name}MinorUnits`],
    }));
    return (
        <ChartFrame series={slices} note={t('analytics.labourShare.note')}>
            <PieChart
                accessibilityLabel={t('analytics.labourShare.description', { share })}
                data={slices}
                valueKey="minorUnits"
                labelKey="label"
                colorKey="color"
                width={width}
                height={CHART_HEIGHT}
                theme={CHART_THEME}
                innerRadiusRatio={0.62}
                legend={false}
                centerLabel={
                    <AppText isNumeric variant="heading">
                        {share}
                    </AppText>
                }
            />
        </ChartFrame>
    );
}
