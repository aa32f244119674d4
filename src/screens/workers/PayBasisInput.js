// The choice between daily and hourly pay.
import { useTranslation } from 'react-i18next';

import { FormChoiceInput } from '../../components/form';
import { PAY_BASES } from '../../domain/constants';
import { createOptions } from '../../i18n/labels';

export function PayBasisInput({ form }) {
    const { t } = useTranslation();
    return (
        <FormChoiceInput
            isGrid
            form={form}
            name="payBasis"
            control="segments"
            label={t('workers.payTerms.payBasis')}
            options={createOptions(t, 'terms.payBasis', PAY_BASES)}
        />
    );
}
