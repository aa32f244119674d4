// Home's reminders: those that are due, and the next few.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, QueryView } from '../../components/ds';
import { isReminderActive } from '../../domain/reminder';
import { DueReminderRow } from './DueReminderRow';
import { useReminders } from './ReminderContext';
import { ReminderSummary } from './ReminderSummary';
import { REMINDER_ICONS } from './useReminderLabels';

const MAX_DUE_ROW_COUNT = 5;
const MAX_UPCOMING_ROW_COUNT = 3;

export function UpcomingReminders() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { query } = useReminders();
    if (query.error) {
        return <QueryView query={query} />;
    }
    const reminders = query.data ?? [];
    const dueReminders = reminders
        .filter(({ dueAt }) => dueAt !== null)
        .sort((first, second) => second.dueAt - first.dueAt);
    const upcomingReminders = reminders.filter(
        (reminder) => isReminderActive(reminder) && reminder.dueAt === null,
    );
    const listAction = {
        label: t('reminders.title'),
        onPress: () => navigation.navigate('Reminders'),
    };
    return (
        <>
            {dueReminders.length > 0 ? (
                <ListSection title={t('reminders.due')} action={listAction}>
                    {dueReminders.slice(0, MAX_DUE_ROW_COUNT).map((reminder) => (
                        <DueReminderRow key={reminder.id} reminder={reminder} />
                    ))}
                </ListSection>
            ) : null}
            {upcomingReminders.length > 0 ? (
                <ListSection
                    title={t('reminders.upcoming')}
                    action={dueReminders.length > 0 ? null : listAction}
                >
                    {upcomingReminders.slice(0, MAX_UPCOMING_ROW_COUNT).map((reminder) => (
                        <ListRow
                            key={reminder.id}
                            hasChevron
                            icon={REMINDER_ICONS[reminder.type]}
                            title={reminder.title}
                            subtitle={
                                <ReminderSummary reminder={reminder} instant={reminder.nextAt} />
                            }
                            onPress={() =>
                                navigation.navigate('ReminderForm', { reminderId: reminder.id })
                            }
                        />
                    ))}
                </ListSection>
            ) : null}
        </>
    );
}
