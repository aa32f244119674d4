// Edits the overtime multiplier that new workers start with.
import { useTranslation } from 'react-i18next';

import { FormNumberInput, FormSheet } from '../../components/form';
import { useServices, useSettings } from '../../context/RuntimeContext';
import { defaultMultiplierSchema } from '../../domain/schemas/settings';
import { useSaveForm } from '../../hooks/useSaveForm';

export function MultiplierSheet({ onDismiss }) {
    const { t } = useTranslation();
    const { defaultOvertimeMultiplier } = useSettings();
    const form = useSaveForm({
        schema: defaultMultiplierSchema,
        defaultValues: { defaultOvertimeMultiplier },
        save: useServices().settings.updateSettings,
        successMessage: t('settings.multiplier.saved'),
        onSaved: onDismiss,
    });
    return (
        <FormSheet form={form} title={t('settings.multiplier.title')} onDismiss={onDismiss}>
            <FormNumberInput
                autoFocus
                selectTextOnFocus
                form={form}
                name="defaultOvertimeMultiplier"
                label={t('settings.multiplier.label')}
                hint={t('settings.multiplier.hint')}
                onSubmitEditing={form.submit}
            />
        </FormSheet>
    );
}
