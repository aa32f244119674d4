// Workers against days. One horizontal scroll view holds the header, the virtualized rows and the
// totals. The name and total columns move by the scroll offset on the native thread, so they stay
// in view without any JavaScript during a scroll.
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';

import { VirtualList } from '../../../components/ds';
import { useToday } from '../../../context/RuntimeContext';
import { getWeekday, SUNDAY } from '../../../domain/dates';
import { useFormatters } from '../../../hooks/useFormatters';
import { COLOR_TOKENS, TONES } from '../../../theme/tokens';
import { createCellDescriber } from './createCellDescriber';
import { DayHeaderRow } from './DayHeaderRow';
import { DayTotalsRow } from './DayTotalsRow';
import { calculateGridLayout, CELL_SIZE, ROW_HEIGHT, TOTAL_WIDTH } from './gridLayout';
import { WorkerMonthRow } from './WorkerMonthRow';

const OFFSCREEN_ROW_COUNT = 3;

function getShadeColor({ date, isWeatherStoppage }) {
    if (isWeatherStoppage) {
        return TONES.info.tint;
    }
    return getWeekday(date) === SUNDAY ? COLOR_TOKENS.fill : undefined;
}

function createColumn(day, { formatDatePattern, formatDay }, today) {
    return {
        ...day,
        label: formatDay(day.date),
        weekday: formatDatePattern(day.date, 'EEEEEE'),
        dayOfMonth: formatDatePattern(day.date, 'd'),
        shadeColor: getShadeColor(day),
        isToday: day.date === today,
        isFuture: day.date > today,
    };
}

export function AttendanceGrid({ table, onOpenDay, onOpenEntry, onOpenWorker }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const today = useToday();
    const viewportWidth = useWindowDimensions().width;
    const scrollViewRef = useRef(null);
    const isLaidOut = useRef(false);
    const [scrollX] = useState(() => new Animated.Value(0));
    const [trackScroll] = useState(() =>
        Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
            useNativeDriver: true,
        }),
    );
    const describeCell = useMemo(() => createCellDescriber(t, formatters), [t, formatters]);
    const columns = table.days.map((day) => createColumn(day, formatters, today));
    const { visibleColumnCount, nameWidth, contentWidth } = calculateGridLayout(
        viewportWidth,
        columns.length,
    );
    const transform = [{ translateX: scrollX }];
    const pinnedStyles = {
        row: { paddingLeft: nameWidth },
        name: { width: nameWidth, transform },
        total: { left: viewportWidth - TOTAL_WIDTH, transform },
    };

    /** Only the first layout scrolls, so the grid stays where it was after an edit. */
    function scrollToToday() {
        const hiddenColumnCount =
            columns.findIndex((column) => column.isToday) + 1 - visibleColumnCount;
        if (!isLaidOut.current && hiddenColumnCount > 0) {
            scrollViewRef.current.scrollTo({ x: hiddenColumnCount * CELL_SIZE, animated: false });
        }
        isLaidOut.current = true;
    }

    return (
        <Animated.ScrollView
            ref={scrollViewRef}
            horizontal
            bounces={false}
            overScrollMode="never"
            snapToInterval={CELL_SIZE}
            scrollEventThrottle={1}
            style={[styles.grid, { maxHeight: (table.rows.length + 2) * ROW_HEIGHT }]}
            onScroll={trackScroll}
        >
            <View style={{ width: contentWidth }} onLayout={scrollToToday}>
                <View style={[styles.shades, pinnedStyles.row]}>
                    {columns.map(({ date, shadeColor }) => (
                        <View key={date} style={[styles.shade, { backgroundColor: shadeColor }]} />
                    ))}
                </View>
                <DayHeaderRow columns={columns} pinnedStyles={pinnedStyles} onOpenDay={onOpenDay} />
                <VirtualList
                    nestedScrollEnabled
                    drawDistance={OFFSCREEN_ROW_COUNT * ROW_HEIGHT}
                    data={table.rows}
                    keyExtractor={(row) => row.workerId}
                    renderItem={({ item }) => (
                        <WorkerMonthRow
                            row={item}
                            columns={columns}
                            pinnedStyles={pinnedStyles}
                            describeCell={describeCell}
                            onOpenEntry={onOpenEntry}
                            onOpenWorker={onOpenWorker}
                        />
                    )}
                    showsVerticalScrollIndicator={false}
                />
                <DayTotalsRow
                    columns={columns}
                    dayCount={table.totals.dayCount}
                    pinnedStyles={pinnedStyles}
                />
            </View>
        </Animated.ScrollView>
    );
}

const styles = StyleSheet.create({
    grid: { backgroundColor: COLOR_TOKENS.surface, flex: 1 },
    shades: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
    shade: { width: CELL_SIZE },
});
