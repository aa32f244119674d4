// Shows a reminder that comes due while the app is open. Closed, it stays due on Home.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../../context/RuntimeContext';
import { listDueTriggers } from '../../domain/reminder';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { COLOR_TOKENS, GROUP_STYLE, SPACING, TONES } from '../../theme/tokens';
import { DueReminderRow } from './DueReminderRow';
import { useReminders } from './ReminderContext';

export function ReminderBanner() {
    const { t } = useTranslation();
    const { clock } = useAdapters();
    const { query } = useReminders();
    const insets = useSafeAreaInsets();
    const [foregroundSince, setForegroundSince] = useState(clock.getNow);
    const [closedIds, setClosedIds] = useState([]);

    useAppStateListener((appState) => {
        setForegroundSince((since) =>
            appState === 'background' ? null : (since ?? clock.getNow()),
        );
    });

    const trigger = listDueTriggers(query.data ?? []).find(
        ({ notificationId, timestamp }) =>
            foregroundSince && timestamp > foregroundSince && !closedIds.includes(notificationId),
    );
    if (!trigger) {
        return null;
    }
    return (
        <View
            role="alert"
            aria-live="assertive"
            collapsable={false}
            style={[styles.banner, { top: insets.top + SPACING.sm }]}
        >
            <DueReminderRow
                reminder={trigger.reminder}
                action={{
                    label: t('reminders.closeBanner'),
                    onPress: () => setClosedIds([...closedIds, trigger.notificationId]),
                }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        ...GROUP_STYLE,
        backgroundColor: TONES.accent.tint,
        borderColor: COLOR_TOKENS.accent,
        borderWidth: 1.5,
        left: SPACING.sm,
        position: 'absolute',
        right: SPACING.sm,
    },
});
