// A reminder whose time has come. The row opens its screen, and a button at its end closes it.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction, IconBadge } from '../../components/ds';
import { COLOR_TOKENS, SPACING } from '../../theme/tokens';
import { useReminders } from './ReminderContext';
import { ReminderSummary } from './ReminderSummary';
import { SplitRow } from './SplitRow';
import { REMINDER_ICONS } from './useReminderLabels';

/** `action` is that button's `{ label, onPress }`. By default it dismisses the reminder. */
export function DueReminderRow({ reminder, action }) {
    const { t } = useTranslation();
    const { openReminder, dismissReminder } = useReminders();
    const dismissAction = {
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
                    <IconAction
                        icon="x"
                        size={20}
                        color={COLOR_TOKENS.textSecondary}
                        {...(action ?? dismissAction)}
                    />
                </View>
            }
            onPress={() => openReminder(reminder)}
        />
    );
}

const styles = StyleSheet.create({
    action: { paddingRight: SPACING.xs },
});
