// Every reminder: the due ones, then those to come, then the past ones.
import { useTranslation } from 'react-i18next';

import { ActionButton, EmptyView, GroupedList, QueryView, ScreenLayout } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { isReminderActive } from '../../domain/reminder';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { DueReminderRow } from './DueReminderRow';
import { NotificationAlert } from './NotificationAlert';
import { useReminders } from './ReminderContext';
import { ReminderRow } from './ReminderRow';

/** A due reminder that repeats is listed twice: as due, and with its next occurrence. */
function listRows(reminders) {
    const createRows = (section, isInSection) =>
        reminders.filter(isInSection).map((reminder) => ({ section, reminder }));
    return [
        ...createRows('due', ({ dueAt }) => dueAt !== null),
        ...createRows('upcoming', ({ nextAt }) => nextAt !== null),
        ...createRows('past', ({ dueAt, nextAt }) => dueAt === null && nextAt === null),
    ];
}

export function RemindersScreen({ navigation }) {
    const { t } = useTranslation();
    const { updateReminder } = useServices().reminders;
    const { query, sync, requestPermission } = useReminders();
    const hasSyncProblem = sync.error || sync.isDenied || sync.isInexact;

    const toggleAction = useAsyncAction(async ({ id, isEnabled }) => {
        await updateReminder(id, { isEnabled: !isEnabled });
        if (!isEnabled) {
            await requestPermission();
        }
    });

    function renderRow({ section, reminder }) {
        return section === 'due' ? (
            <DueReminderRow reminder={reminder} />
        ) : (
            <ReminderRow reminder={reminder} onToggle={toggleAction.run} />
        );
    }

    return (
        <ScreenLayout
            isScrollable={false}
            title={t('reminders.title')}
            footer={
                <ActionButton
                    icon="plus"
                    label={t('reminders.add')}
                    onPress={() => navigation.navigate('ReminderForm')}
                />
            }
        >
            <QueryView query={query}>
                {(reminders) => (
                    <GroupedList
                        items={listRows(reminders)}
                        getKey={({ section, reminder }) => `${section}-${reminder.id}`}
                        getSectionTitle={({ section }) => t(`reminders.${section}`)}
                        renderRow={renderRow}
                        header={
                            hasSyncProblem && reminders.some(isReminderActive) ? (
                                <NotificationAlert />
                            ) : null
                        }
                        emptyView={
                            <EmptyView
                                icon="bell"
                                title={t('reminders.emptyTitle')}
                                message={t('reminders.emptyMessage')}
                            />
                        }
                    />
                )}
            </QueryView>
        </ScreenLayout>
    );
}
