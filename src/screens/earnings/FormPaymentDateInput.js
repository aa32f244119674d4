// The `paymentDate` field. For a date after today, it says that the payment is scheduled.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateInput } from '../../components/form';
import { useToday } from '../../context/RuntimeContext';

/** `hint` shows for today or an earlier date. */
export function FormPaymentDateInput({ form, hint }) {
    const { t } = useTranslation();
    const today = useToday();
    const paymentDate = useWatch({ control: form.control, name: 'paymentDate' });
    return (
        <FormDateInput
            form={form}
            name="paymentDate"
            label={t('earnings.paymentDate')}
            hint={paymentDate > today ? t('earnings.scheduledHint') : hint}
        />
    );
}
