// The lines under a reminder's title: its time, its links and any flag.
import { useTranslation } from 'react-i18next';

import { AppText, StatusBadge } from '../../components/ds';
import { useReminders } from './ReminderContext';
import { useReminderLabels } from './useReminderLabels';

/** `instant` is the occurrence to show. */
export function ReminderSummary({ reminder, instant, hasDetails }) {
    const { t } = useTranslation();
    const { sync } = useReminders();
    const { formatOccurrence, formatDetails } = useReminderLabels();
    const details = hasDetails ? formatDetails(reminder) : '';
    const isUnscheduled =
        reminder.isEnabled && instant === reminder.nextAt && (sync.isDenied || sync.error);
    return (
        <>
            <AppText variant="secondary">{formatOccurrence(instant)}</AppText>
            {details ? (
                <AppText variant="secondary" numberOfLines={1}>
                    {details}
                </AppText>
            ) : null}
            {isUnscheduled ? (
                <StatusBadge
                    tone="warning"
                    label={t(sync.error ? 'reminders.notScheduled' : 'reminders.denied.title')}
                />
            ) : null}
        </>
    );
}
