// The fields of workerDetailsSchema, around the form's own `payTermsSection`.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
    FormCard,
    FormChoiceInput,
    FormDateInput,
    FormMoneyInput,
    FormSiteInput,
    FormTextInput,
} from '../../components/form';
import { WORKER_TYPES } from '../../domain/constants';
import { OPENING_DIRECTIONS } from '../../domain/schemas/worker';
import { createOptions } from '../../i18n/labels';

export function WorkerFields({ form, fieldAfterName, payTermsSection }) {
    const { t } = useTranslation();
    const defaultSiteId = useWatch({ control: form.control, name: 'defaultSiteId' });
    return (
        <>
            <FormCard>
                <FormTextInput
                    form={form}
                    name="name"
                    label={t('workers.form.name')}
                    autoCapitalize="words"
                    autoCorrect={false}
                    nextField={fieldAfterName}
                />
                <FormChoiceInput
                    form={form}
                    name="type"
                    control="picker"
                    label={t('workers.form.type')}
                    options={createOptions(t, 'terms.workerType', WORKER_TYPES)}
                />
            </FormCard>
            {payTermsSection}
            <FormCard title={t('workers.form.details')}>
                <FormSiteInput
                    isOptional
                    form={form}
                    name="defaultSiteId"
                    label={t('workers.form.defaultSite')}
                    hint={defaultSiteId ? null : t('workers.form.noSiteHint')}
                />
                <FormDateInput form={form} name="startDate" label={t('workers.form.startDate')} />
                <FormTextInput
                    isOptional
                    form={form}
                    name="phone"
                    label={t('workers.form.phone')}
                    inputMode="tel"
                    nextField="notes"
                />
                <FormTextInput
                    isOptional
                    multiline
                    form={form}
                    name="notes"
                    label={t('workers.form.notes')}
                />
            </FormCard>
            <FormCard title={t('workers.form.earlierBalance')}>
                <FormMoneyInput
                    isOptional
                    form={form}
                    name="openingAmountMinorUnits"
                    label={t('workers.form.openingBalance')}
                    hint={t('workers.form.openingHint')}
                />
                <FormChoiceInput
                    isGrid
                    form={form}
                    name="openingDirection"
                    control="segments"
                    label={t('workers.form.whoOwes')}
                    options={createOptions(t, 'workers.form.direction', OPENING_DIRECTIONS)}
                />
            </FormCard>
        </>
    );
}
