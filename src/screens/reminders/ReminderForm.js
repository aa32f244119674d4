// The fields of a new or an existing reminder.
import { useNavigation } from '@react-navigation/native';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton, ListSection, ScreenLayout, ToggleRow } from '../../components/ds';
import {
    FormCard,
    FormChoiceInput,
    FormFooter,
    FormSiteInput,
    FormTextInput,
} from '../../components/form';
import { useFormField } from '../../components/form/useFormField';
import { useAdapters, useServices } from '../../context/RuntimeContext';
import { REMINDER_REPEATS, REMINDER_TYPES } from '../../domain/constants';
import { getNextOccurrences, toDateTimeString, toRecurrence } from '../../domain/recurrence';
import { reminderSchema } from '../../domain/schemas/reminder';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useWorkerOptions } from '../../hooks/useOptions';
import { useSaveForm } from '../../hooks/useSaveForm';
import { createOptions } from '../../i18n/labels';
import { showSuccessToast } from '../../utils/toasts';
import { FormDateTimeInput } from './FormDateTimeInput';
import { getLinkedRoute } from './linkedRoute';
import { useReminders } from './ReminderContext';
import { useReminderLabels } from './useReminderLabels';

const SHORTEST_MONTH_DAY_COUNT = 28;

function getDefaultValues(reminder, now) {
    return {
        title: reminder?.title ?? '',
        type: reminder?.type ?? 'attendance',
        fireAt: reminder?.fireAt ?? toDateTimeString(startOfHour(addHours(now, 1))),
        repeat: reminder?.repeat ?? 'none',
        workerId: reminder?.workerId ?? null,
        siteId: reminder?.siteId ?? null,
        isEnabled: reminder?.isEnabled ?? true,
    };
}

/** Says when a repeating reminder comes next. */
function useRepeatHint(values) {
    const { t } = useTranslation();
    const { clock } = useAdapters();
    const { formatOccurrence } = useReminderLabels();
    if (values.repeat === 'none') {
        return undefined;
    }
    const recurrence = toRecurrence(values);
    const [nextOccurrence] = getNextOccurrences(recurrence, clock.getNow(), 1);
    const hint = t('reminders.form.next', { dateTime: formatOccurrence(nextOccurrence) });
    const missesShortMonths =
        values.repeat === 'monthly' && recurrence.fireAt.getDate() > SHORTEST_MONTH_DAY_COUNT;
    return missesShortMonths ? `${hint} ${t('reminders.form.shortMonths')}` : hint;
}

export function ReminderForm({ reminder }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { clock } = useAdapters();
    const { createReminder, updateReminder, deleteReminder } = useServices().reminders;
    const { requestPermission } = useReminders();
    const workerOptions = useWorkerOptions();
    const form = useSaveForm({
        schema: reminderSchema,
        defaultValues: getDefaultValues(reminder, clock.getNow()),
        save: (input) => (reminder ? updateReminder(reminder.id, input) : createReminder(input)),
        successMessage: t('reminders.form.saved'),
        onSaved: (_result, { isEnabled }) => {
            navigation.goBack();
            if (isEnabled) {
                requestPermission();
            }
        },
    });
    const values = useWatch({ control: form.control });
    const { field: enabledField } = useFormField({ form, name: 'isEnabled' });
    const repeatHint = useRepeatHint(values);

    const deleteAction = useAsyncAction(() => deleteReminder(reminder.id), {
        failureTitleKey: 'reminders.form.notDeleted',
        getConfirmation: () => ({
            title: t('reminders.form.deleteTitle'),
            message: t('reminders.form.deleteMessage', { title: reminder.title }),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        }),
        onSuccess: () => {
            showSuccessToast(t('reminders.form.deleted'));
            form.allowLeave();
            navigation.goBack();
        },
    });

    return (
        <ScreenLayout
            title={t(reminder ? 'reminders.form.editTitle' : 'reminders.form.newTitle')}
            footer={<FormFooter form={form} />}
        >
            <FormCard>
                <FormTextInput
                    form={form}
                    name="title"
                    label={t('reminders.form.title')}
                    placeholder={t(`reminders.form.titleExample.${values.type}`)}
                />
                <FormChoiceInput
                    form={form}
                    name="type"
                    control="picker"
                    label={t('reminders.form.type')}
                    options={createOptions(t, 'reminders.type', REMINDER_TYPES)}
                />
                <FormDateTimeInput
                    form={form}
                    name="fireAt"
                    label={t('reminders.form.dateAndTime')}
                />
                <FormChoiceInput
                    form={form}
                    name="repeat"
                    control="segments"
                    label={t('reminders.form.repeat')}
                    hint={repeatHint}
                    options={createOptions(t, 'reminders.repeat', REMINDER_REPEATS)}
                />
            </FormCard>
            <FormCard caption={t(`reminders.form.opens.${getLinkedRoute(values).name}`)}>
                <FormSiteInput isOptional form={form} />
                <FormChoiceInput
                    isOptional
                    form={form}
                    name="workerId"
                    control="sheet"
                    label={t('common.worker')}
                    noneLabel={t('reminders.form.noWorker')}
                    options={workerOptions}
                />
            </FormCard>
            {reminder ? (
                <>
                    <ListSection>
                        <ToggleRow
                            title={t('reminders.form.isEnabled')}
                            isOn={enabledField.value}
                            onChange={enabledField.onChange}
                        />
                    </ListSection>
                    <ActionButton
                        variant="destructiveOutline"
                        icon="trash-2"
                        label={t('reminders.form.delete')}
                        onPress={deleteAction.run}
                    />
                </>
            ) : null}
        </ScreenLayout>
    );
}
