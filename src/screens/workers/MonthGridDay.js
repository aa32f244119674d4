// One day of the month grid: its number and the code of each entry.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, FeatherIcon, PressableArea } from '../../components/ds';
import { useToday } from '../../context/RuntimeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { getDayCode, joinDetails } from '../../i18n/labels';
import {
    ATTENDANCE_TONES,
    COLOR_TOKENS,
    RADII,
    TONES,
    TOUCH_TARGET_SIZE,
} from '../../theme/tokens';

export function MonthGridDay({ date, entries, isLocked, onPress }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const today = useToday();
    const tone = TONES[entries.length === 1 ? ATTENDANCE_TONES[entries[0].status] : 'neutral'];
    const color = date > today ? COLOR_TOKENS.textMuted : tone.text;
    const cellStyle = [
        styles.cell,
        entries.length > 0 && { backgroundColor: tone.tint },
        date === today && styles.today,
    ];
    const dayNumber = (
        <AppText isNumeric variant="caption" color={color}>
            {Number(date.slice(-2))}
        </AppText>
    );
    if (date > today) {
        return (
            <View aria-hidden style={styles.target}>
                <View style={cellStyle}>{dayNumber}</View>
            </View>
        );
    }
    const statuses = entries.map(({ status }) => t(`terms.attendanceStatus.${status}`));
    const label = joinDetails(
        formatters.formatDay(date),
        statuses.join(', ') || t('workers.month.notMarked'),
        isLocked && t('workers.month.locked'),
    );
    return (
        <PressableArea
            label={label}
            style={styles.target}
            contentStyle={cellStyle}
            onPress={onPress}
        >
            {dayNumber}
            <View style={styles.codes}>
                {entries.map((entry) => (
                    <AppText
                        key={entry.id}
                        adjustsFontSizeToFit
                        numberOfLines={1}
                        variant="label"
                        tone={ATTENDANCE_TONES[entry.status]}
                    >
                        {getDayCode(t, formatters, entry)}
                    </AppText>
                ))}
            </View>
            {isLocked ? (
                <FeatherIcon name="lock" size={8} color={color} style={styles.lock} />
            ) : null}
        </PressableArea>
    );
}

const styles = StyleSheet.create({
    target: { borderRadius: RADII.sm, flexGrow: 1, minHeight: TOUCH_TARGET_SIZE, padding: 2 },
    cell: {
        alignItems: 'center',
        borderColor: 'transparent',
        borderRadius: RADII.sm,
        borderWidth: 1,
        flexGrow: 1,
        paddingVertical: 4,
    },
    today: { borderColor: COLOR_TOKENS.accent },
    codes: {
        columnGap: 5,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        maxWidth: '100%',
    },
    lock: { position: 'absolute', right: 2, top: 3 },
});
