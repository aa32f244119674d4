// A row of the list. It opens the form, and a reminder that can still fire has a switch.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconBadge, PressableArea, ToggleSwitch } from '../../components/ds';
import { toRecurrence } from '../../domain/recurrence';
import { isReminderActive } from '../../domain/reminder';
import { SPACING } from '../../theme/tokens';
import { ReminderSummary } from './ReminderSummary';
import { SplitRow } from './SplitRow';
import { REMINDER_ICONS } from './useReminderLabels';

export function ReminderRow({ reminder, onToggle }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, title, type, isEnabled, nextAt } = reminder;
    const isPast = nextAt === null;
    const enabledSwitch = (
        <PressableArea
            role="switch"
            aria-checked={isEnabled}
            label={t('reminders.switchLabel', { title })}
            style={styles.switch}
            onPress={() => onToggle(reminder)}
        >
            <ToggleSwitch isOn={isEnabled} />
        </PressableArea>
    );
    return (
        <SplitRow
            hasChevron={isPast}
            leading={
                <IconBadge
                    icon={REMINDER_ICONS[type]}
                    tone={isReminderActive(reminder) ? 'accent' : 'neutral'}
                />
            }
            title={title}
            subtitle={
                <ReminderSummary
                    hasDetails
                    reminder={reminder}
                    instant={nextAt ?? toRecurrence(reminder).fireAt}
                />
            }
            control={isPast ? null : enabledSwitch}
            onPress={() => navigation.navigate('ReminderForm', { reminderId: id })}
        />
    );
}

const styles = StyleSheet.create({
    switch: {
        alignSelf: 'stretch',
        justifyContent: 'center',
        paddingLeft: SPACING.xs,
        paddingRight: SPACING.lg,
    },
});
