// Creates a reminder, or edits the one that `reminderId` names.
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { ReminderForm } from './ReminderForm';

export function ReminderFormScreen({ route }) {
    const { t } = useTranslation();
    const reminderId = route.params?.reminderId;
    const query = useAsyncQuery(useServices().reminders.getReminder, [reminderId], {
        isEnabled: Boolean(reminderId),
    });
    return reminderId ? (
        <QueryScreen title={t('reminders.form.editTitle')} query={query}>
            {(reminder) => <ReminderForm reminder={reminder} />}
        </QueryScreen>
    ) : (
        <ReminderForm />
    );
}
