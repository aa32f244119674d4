// A reminder whose time has come. The row opens its screen, and `action` is an icon at its end.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction, IconBadge } from '../../components/ds';
import { COLOR_TOKENS, SPACING } from '../../theme/tokens';
import { useReminders } from './ReminderContext';
import { ReminderSummary } from './ReminderSummary';
import { SplitRow } from './SplitRow';
import { REMINDER_ICONS } from './useReminderLabels';

/** By default, `action` dismisses the reminder. */
export function DueReminderRow({ reminder, action }) {
    const { t } = useTranslation();
    const { openReminder, dismissReminder } = useReminders();
    const dismissAction = {
        icon: 'check',
        color: COLOR_TOKENS.accent,
        label: t('reminders.dismiss', { title: reminder.title }),
        onPress: () => dismissReminder(reminder),
    };
    return (
        <SplitRow
            leading={<IconBadge icon={REMINDER_ICONS[reminder.type]} tone="accent" />}
            title={reminder.title}
            subtitle={<ReminderSummary hasDetails reminder={reminder} instant={reminder.dueAt} />}
            control={
                <View style={styles.action}>
                    <IconAction size={20} {...(action ?? dismissAction)} />
                </View>
            }
            onPress={() => openReminder(reminder)}
        />
    );
}

const styles = StyleSheet.create({
    action: { paddingRight: SPACING.xs },
});
