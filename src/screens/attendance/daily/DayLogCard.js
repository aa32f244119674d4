// The site's weather on the date, the stoppage toggle and the day note.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
    AppText,
    FeatherIcon,
    FieldFrame,
    ListSection,
    PressableArea,
    TextBox,
    ToggleSwitch,
} from '../../../components/ds';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { DayWeather } from '../../weather/DayWeather';

export function DayLogCard({ day, draftStore }) {
    const { t } = useTranslation();
    const [isEditingNote, setIsEditingNote] = useState(false);
    const dayLog = useStore(draftStore, (state) => state.dayLogDraft) ?? day.dayLog;
    const errorMessage = useStore(draftStore, ({ failure }) =>
        failure?.field === 'dayLog.note' ? failure.message : null,
    );

    function changeDayLog(changes) {
        draftStore.getState().setDayLogDraft(day.dayLog, { ...dayLog, ...changes });
    }

    return (
        <ListSection>
            <View style={styles.weather}>
                <DayWeather site={day.site} date={day.date} />
                <PressableArea
                    role="switch"
                    label={t('attendance.weatherStoppage')}
                    aria-checked={dayLog.isWeatherStoppage}
                    style={styles.stoppage}
                    contentStyle={styles.stoppageContent}
                    onPress={() => changeDayLog({ isWeatherStoppage: !dayLog.isWeatherStoppage })}
                >
                    <ToggleSwitch isOn={dayLog.isWeatherStoppage} />
                    <AppText variant="caption">{t('attendance.daily.stoppage')}</AppText>
                </PressableArea>
            </View>
            {isEditingNote ? (
                <View style={styles.noteField}>
                    <FieldFrame label={t('attendance.daily.dayNote')} errorMessage={errorMessage}>
                        <TextBox
                            autoFocus
                            multiline
                            label={t('attendance.daily.dayNote')}
                            value={dayLog.note ?? ''}
                            hasError={Boolean(errorMessage)}
                            onChangeText={(note) => changeDayLog({ note: note || null })}
                        />
                    </FieldFrame>
                </View>
            ) : (
                <PressableArea contentStyle={styles.note} onPress={() => setIsEditingNote(true)}>
                    <FeatherIcon name="edit-3" size={16} />
                    <AppText variant="secondary" numberOfLines={3} style={styles.noteText}>
                        {dayLog.note ?? t('attendance.daily.addDayNote')}
                    </AppText>
                </PressableArea>
            )}
        </ListSection>
    );
}

const styles = StyleSheet.create({
    weather: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: SPACING.xs,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.xs,
        paddingVertical: SPACING.sm,
    },
    stoppage: {
        borderRadius: RADII.sm,
        justifyContent: 'center',
        minHeight: TOUCH_TARGET_SIZE,
        paddingHorizontal: SPACING.sm,
    },
    stoppageContent: { alignItems: 'center', gap: 2 },
    note: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: SPACING.md,
        minHeight: TOUCH_TARGET_SIZE,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
    },
    noteText: { flex: 1 },
    noteField: { padding: SPACING.md },
});
