// One worker's month in the grid.
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { AppText, FeatherIcon } from '../../../components/ds';
import { decodeEntriesByDate } from '../../../domain/attendanceTable';
import { isDateInPeriod } from '../../../domain/dates';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/labels';
import { COLOR_TOKENS, FONT_FAMILIES, SPACING } from '../../../theme/tokens';
import { DayCell } from './DayCell';
import { GridRow } from './GridRow';

export function WorkerMonthRow({
    row,
    columns,
    pinnedStyles,
    describeCell,
    onOpenEntry,
    onOpenWorker,
}) {
    const { t } = useTranslation();
    const { formatDecimal } = useFormatters();
    const entriesByDate = decodeEntriesByDate(row);
    const lockedLabel = t('attendance.locked');

    function renderCell({ date, label }) {
        const entries = entriesByDate.get(date) ?? [];
        const content = describeCell(entries);
        const isLocked = row.lockedPeriods.some((period) => isDateInPeriod(date, period));
        return (
            <DayCell
                key={date}
                label={joinDetails(row.name, label, content.description, isLocked && lockedLabel)}
                content={content}
                isLocked={isLocked}
                onPress={() => onOpenEntry(row.workerId, date)}
            />
        );
    }

    const name = (
        <Pressable
            role="button"
            style={({ pressed }) => [styles.name, pressed && styles.pressed]}
            onPress={() => onOpenWorker(row.workerId)}
        >
            <AppText
                variant="secondary"
                color={COLOR_TOKENS.text}
                numberOfLines={2}
                style={styles.nameText}
            >
                {row.name}
            </AppText>
            {row.lockedPeriods.length > 0 ? <FeatherIcon name="lock" size={12} /> : null}
        </Pressable>
    );
    return (
        <GridRow pinnedStyles={pinnedStyles} name={name} total={formatDecimal(row.dayCount)}>
            {columns.filter((column) => !column.isFuture).map(renderCell)}
        </GridRow>
    );
}

const styles = StyleSheet.create({
    name: {
        alignItems: 'center',
        flex: 1,
        flexDirection: 'row',
        paddingLeft: SPACING.md,
        paddingRight: SPACING.xs,
    },
    nameText: { flex: 1, fontFamily: FONT_FAMILIES.medium },
    pressed: { backgroundColor: COLOR_TOKENS.pressed },
});
