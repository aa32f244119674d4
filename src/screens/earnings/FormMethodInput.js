// The `method` field of a payment: cash or bank.
import { useTranslation } from 'react-i18next';

import { FormChoiceInput } from '../../components/form';
import { PAYMENT_METHODS } from '../../domain/constants';
import { createOptions } from '../../i18n/labels';

export function FormMethodInput({ form }) {
    const { t } = useTranslation();
    return (
        <FormChoiceInput
            isGrid
            form={form}
            name="method"
            control="segments"
            label={t('earnings.method')}
            options={createOptions(t, 'terms.method', PAYMENT_METHODS)}
        />
    );
}
