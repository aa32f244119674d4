// The fields of payTermsSchema in one card. `children` are further fields below them.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '../../components/ds';
import { FormCard, FormMoneyInput, FormNumberInput } from '../../components/form';
import { PayBasisInput } from './PayBasisInput';

export function PayTermsFields({ form, title, children }) {
    const { t } = useTranslation();
    const payBasis = useWatch({ control: form.control, name: 'payBasis' });
    return (
        <FormCard title={title}>
            <PayBasisInput form={form} />
            <FormMoneyInput
                form={form}
                name="rateMinorUnits"
                label={t(`workers.payTerms.rate.${payBasis}`)}
            />
            <ButtonRow>
                <FormNumberInput
                    form={form}
                    name="standardHours"
                    label={t('workers.payTerms.standardHours')}
                    nextField="overtimeMultiplier"
                />
                <FormNumberInput
                    form={form}
                    name="overtimeMultiplier"
                    label={t('workers.payTerms.overtimeMultiplier')}
                />
            </ButtonRow>
            {children}
        </FormCard>
    );
}
