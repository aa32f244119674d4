// The days worked on each date, and in the month.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ds';
import { useFormatters } from '../../../hooks/useFormatters';
import { COLOR_TOKENS, SPACING } from '../../../theme/tokens';
import { CELL_SIZE } from './gridLayout';
import { GridRow } from './GridRow';

export function DayTotalsRow({ columns, dayCount, pinnedStyles }) {
    const { t } = useTranslation();
    const { formatDecimal } = useFormatters();
    const name = (
        <AppText variant="label" color={COLOR_TOKENS.text} style={styles.name}>
            {t('common.total')}
        </AppText>
    );
    return (
        <View style={styles.row}>
            <GridRow
                isMuted
                pinnedStyles={pinnedStyles}
                name={name}
                total={formatDecimal(dayCount)}
            >
                {columns.map((column) => (
                    <AppText
                        key={column.date}
                        isNumeric
                        aria-label={`${column.label}: ${t('common.dayCount', { count: column.dayCount })}`}
                        variant="label"
                        align="center"
                        color={COLOR_TOKENS.text}
                        style={styles.cell}
                    >
                        {column.isFuture ? '' : formatDecimal(column.dayCount)}
                    </AppText>
                ))}
            </GridRow>
        </View>
    );
}

const styles = StyleSheet.create({
    // The negative margin lays this line over the last row's, where both are in view.
    row: { borderTopColor: COLOR_TOKENS.border, borderTopWidth: 1, marginTop: -1 },
    name: { paddingLeft: SPACING.md },
    cell: { alignSelf: 'center', width: CELL_SIZE },
});
