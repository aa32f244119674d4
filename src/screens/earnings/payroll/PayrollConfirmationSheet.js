// Confirms the selected `lines` with their totals and the payment date, and saves them at once.
// `onChangeMethod(method)` sets the method of all of them.
import { useTranslation } from 'react-i18next';

import { ListSection } from '../../../components/ds';
import { FormSheet } from '../../../components/form';
import { useServices, useToday } from '../../../context/RuntimeContext';
import { PAYMENT_METHODS } from '../../../domain/constants';
import { payrollConfirmationSchema } from '../../../domain/schemas/earnings';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { joinDetails } from '../../../i18n/labels';
import { AmountRow } from '../AmountRow';
import { FormPaymentDateInput } from '../FormPaymentDateInput';
import { summarizePayments, toWorkerPayment } from './payrollLines';

export function PayrollConfirmationSheet({ period, lines, onChangeMethod, onSaved, onDismiss }) {
    const { t } = useTranslation();
    const { formatPeriod } = useFormatters();
    const { savePayrollRun } = useServices().payroll;
    const today = useToday();
    const { paidCount, unpaidCount, amountsByMethod, totalMinorUnits } = summarizePayments(lines);
    const hasPayments = paidCount > 0;
    const form = useSaveForm({
        schema: payrollConfirmationSchema,
        defaultValues: { paymentDate: today },
        save: ({ paymentDate }, writeOptions) =>
            savePayrollRun(
                { period, paymentDate, payments: lines.map(toWorkerPayment) },
                writeOptions,
            ),
        successMessage: t('earnings.payroll.saved'),
        onSaved: () => {
            onSaved(lines);
            onDismiss();
        },
    });
    const lockHint = t('earnings.payroll.lockHint');
    const otherMethod = amountsByMethod.cash > 0 ? 'bank' : 'cash';
    const methodAction = {
        label: t(`earnings.payroll.payAllBy.${otherMethod}`),
        onPress: () => onChangeMethod(otherMethod),
    };
    return (
        <FormSheet
            hasCancelButton
            form={form}
            title={
                hasPayments
                    ? t('earnings.payroll.pay', { count: paidCount })
                    : t('earnings.payroll.settle', { count: unpaidCount })
            }
            subtitle={joinDetails(
                formatPeriod(period),
                hasPayments &&
                    unpaidCount > 0 &&
                    t('earnings.payroll.withoutPayment', { count: unpaidCount }),
            )}
            submitLabel={t('earnings.payroll.confirm')}
            onDismiss={onDismiss}
        >
            <ListSection
                title={hasPayments ? t('earnings.method') : null}
                action={hasPayments ? methodAction : null}
                caption={hasPayments ? null : lockHint}
            >
                {PAYMENT_METHODS.map((method) => (
                    <AmountRow
                        key={method}
                        title={t(`terms.method.${method}`)}
                        minorUnits={amountsByMethod[method]}
                    />
                ))}
                <AmountRow
                    isTotal
                    title={t('common.total')}
                    minorUnits={totalMinorUnits}
                    valueTone="accent"
                />
            </ListSection>
            {hasPayments ? <FormPaymentDateInput form={form} hint={lockHint} /> : null}
        </FormSheet>
    );
}
