// Records a settlement with a full, a partial or no payment.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, ListSection } from '../../components/ds';
import { FormChoiceInput, FormMoneyInput, FormSheet } from '../../components/form';
import { useServices, useToday } from '../../context/RuntimeContext';
import { settlementFormSchema } from '../../domain/schemas/earnings';
import { useFormatters } from '../../hooks/useFormatters';
import { useSaveForm } from '../../hooks/useSaveForm';
import { createOptions, joinDetails } from '../../i18n/labels';
import { AmountRow } from './AmountRow';
import { FormMethodInput } from './FormMethodInput';
import { FormPaymentDateInput } from './FormPaymentDateInput';

const PAYMENT_TYPES = ['full', 'partial', 'none'];

export function SettlementFormSheet({ earnings, onDismiss }) {
    const { t } = useTranslation();
    const { formatPeriod } = useFormatters();
    const { recordSettlement } = useServices().settlements;
    const today = useToday();
    const { worker, period, payableMinorUnits } = earnings;

    function saveSettlement({ paymentType, amountMinorUnits, ...payment }, writeOptions) {
        const amounts = { full: payableMinorUnits, partial: amountMinorUnits, none: 0 };
        const input = {
            ...payment,
            workerId: worker.id,
            period,
            amountMinorUnits: amounts[paymentType],
            expectedPayableMinorUnits: payableMinorUnits,
        };
        return recordSettlement(input, writeOptions);
    }

    const form = useSaveForm({
        schema: settlementFormSchema,
        defaultValues: {
            paymentType: payableMinorUnits > 0 ? 'full' : 'none',
            amountMinorUnits: null,
            method: earnings.lastPaymentMethod ?? 'cash',
            paymentDate: today,
        },
        save: saveSettlement,
        successMessage: t('earnings.settlement.recorded'),
        onSaved: onDismiss,
    });
    const paymentType = useWatch({ control: form.control, name: 'paymentType' });

    function getOutcomeKey() {
        if (earnings.isPaidInFull) {
            return earnings.signedPayableMinorUnits < 0 ? 'debt' : 'nothingDue';
        }
        return payableMinorUnits === 0 ? 'scheduled' : paymentType;
    }
    const outcome = t(`earnings.settlement.outcome.${getOutcomeKey()}`);

    return (
        <FormSheet
            hasCancelButton
            form={form}
            title={t('earnings.settlement.record')}
            subtitle={joinDetails(worker.name, formatPeriod(period))}
            onDismiss={onDismiss}
        >
            <ListSection>
                <AmountRow
                    title={t('earnings.lines.payable')}
                    minorUnits={payableMinorUnits}
                    valueTone="accent"
                />
            </ListSection>
            {payableMinorUnits > 0 ? (
                <FormChoiceInput
                    form={form}
                    name="paymentType"
                    control="segments"
                    label={t('terms.cashType.payment')}
                    options={createOptions(t, 'earnings.settlement.paymentType', PAYMENT_TYPES)}
                />
            ) : null}
            {paymentType === 'partial' ? (
                <FormMoneyInput
                    autoFocus
                    form={form}
                    name="amountMinorUnits"
                    label={t('common.amount')}
                />
            ) : null}
            {paymentType === 'none' ? (
                <AppText variant="secondary">{outcome}</AppText>
            ) : (
                <>
                    <FormMethodInput form={form} />
                    <FormPaymentDateInput form={form} hint={outcome} />
                </>
            )}
        </FormSheet>
    );
}
