// What the three charts share: theme, colours, width and axis labels.
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { COLOR_TOKENS, FONT_FAMILIES, SPACING, TEXT_VARIANTS, TONES } from '../../theme/tokens';

export const CHART_THEME = {
    background: COLOR_TOKENS.surface,
    plotBackground: COLOR_TOKENS.surface,
    grid: COLOR_TOKENS.border,
    axis: COLOR_TOKENS.borderStrong,
    text: COLOR_TOKENS.text,
    mutedText: COLOR_TOKENS.textSecondary,
    typography: {
        fontFamily: FONT_FAMILIES.regular,
        axisLabelSize: TEXT_VARIANTS.caption.fontSize,
    },
};

export const SERIES_COLORS = {
    labour: TONES.accent.mark,
    expenses: TONES.warning.mark,
    income: TONES.success.text,
    cost: TONES.danger.text,
};

const AXIS_UNITS = [
    { name: 'billion', minorUnits: 1e11 },
    { name: 'million', minorUnits: 1e8 },
    { name: 'thousand', minorUnits: 1e5 },
    { name: 'one', minorUnits: 100 },
];

/** Returns the width inside a group of the list: less the page's padding and the group's border. */
export function useChartWidth() {
    return useWindowDimensions().width - 2 * (SPACING.lg + 1);
}

/** Returns the function that labels an axis tick in minor units: 150000000 is `1.5M`. */
export function useAxisFormatter() {
    const { t } = useTranslation();
    const { formatDecimal } = useFormatters();
    return (minorUnits) => {
        const magnitude = Math.abs(minorUnits);
        const unit = AXIS_UNITS.find((item) => magnitude >= item.minorUnits) ?? AXIS_UNITS.at(-1);
        const value = (minorUnits < 0 ? '−' : '') + formatDecimal(magnitude / unit.minorUnits);
        return t(`analytics.axisUnit.${unit.name}`, { value });
    };
}
