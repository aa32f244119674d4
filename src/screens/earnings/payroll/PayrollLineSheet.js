// Changes one worker's amount or method in a payroll run. It stores nothing in the ledger.
import { useTranslation } from 'react-i18next';

import { ListSection } from '../../../components/ds';
import { FormMoneyInput, FormSheet } from '../../../components/form';
import { payrollLineSchema } from '../../../domain/schemas/earnings';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { AmountRow } from '../AmountRow';
import { FormMethodInput } from '../FormMethodInput';

export function PayrollLineSheet({ line, onApply, onShowEarnings, onDismiss }) {
    const { t } = useTranslation();
    const { worker, payableMinorUnits } = line;
    const form = useSaveForm({
        schema: payrollLineSchema,
        defaultValues: { amountMinorUnits: line.amountMinorUnits, method: line.method },
        save: ({ amountMinorUnits, method }) =>
            onApply({
                isSelected: true,
                // Null follows the payable amount, which a corrected attendance day may change.
                amountMinorUnits: amountMinorUnits === payableMinorUnits ? null : amountMinorUnits,
                method,
            }),
        onSaved: onDismiss,
    });

    async function showEarningsIfConfirmed() {
        if (await form.confirmDiscard()) {
            onShowEarnings();
        }
    }

    return (
        <FormSheet
            form={form}
            title={worker.name}
            submitLabel={t('common.apply')}
            onDismiss={onDismiss}
        >
            <ListSection>
                <AmountRow
                    hasChevron
                    title={t('earnings.lines.payable')}
                    subtitle={t('earnings.showEarnings')}
                    subtitleTone="accent"
                    minorUnits={payableMinorUnits}
                    onPress={showEarningsIfConfirmed}
                />
            </ListSection>
            <FormMoneyInput
                isLarge
                selectTextOnFocus
                form={form}
                name="amountMinorUnits"
                label={t('common.amount')}
            />
            <FormMethodInput form={form} />
        </FormSheet>
    );
}
